import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';

interface WrapRowProps {
  children: ReactNode;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

/** A row whose children move to the next line when they do not fit. */
export function WrapRow({ children, isSpread }: WrapRowProps) {
  return <View style={[styles.row, isSpread && styles.spread]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    maxWidth: '100%',
  },
  spread: { justifyContent: 'space-between' },
});
