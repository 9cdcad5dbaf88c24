import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { WrapRow } from './WrapRow';

/** Details and buttons that belong to the list row above them. */
export function RowFooter({ children }: PropsWithChildren) {
  return (
    <View style={styles.footer}>
      <WrapRow isSpread>{children}</WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
