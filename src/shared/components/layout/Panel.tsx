import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';

interface PanelProps extends ViewProps {
  /** Removes the padding, for rows that bring their own. */
  isFlush?: boolean;
}

/** The rounded card on which content sits. */
export function Panel({ isFlush, style, ...props }: PanelProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, !isFlush && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
