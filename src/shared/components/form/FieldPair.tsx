import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../design/tokens';

const MIN_FIELD_WIDTH = 170;

/** Puts short fields side by side where they fit, and one under the other elsewhere. */
export function FieldPair({ children }: { children: ReactNode }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(
        children,
        (field) => field && <View style={[styles.field, { flexBasis }]}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', paddingRight: spacing.xl },
  // The negative margin folds the padding of two neighbouring rows into one gutter.
  field: { flexGrow: 1, flexShrink: 1, marginRight: -spacing.xl },
});
