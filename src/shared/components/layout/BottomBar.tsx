import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { ActionButton, type ButtonVariant } from '../ActionButton';
import type { IconName } from '../AppIcon';
import { Callout } from '../Callout';
import { COLUMN_STYLE } from './useContentStyle';

interface BottomBarProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isBusy?: boolean;
  onCancel?: () => void;
  /** Why the last press failed. */
  failure?: string;
}

/** Pins a screen's main action within reach of the thumb. */
export function BottomBar({ onCancel, failure, ...mainAction }: BottomBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        {failure !== undefined && <Callout tone="error" message={failure} />}
        <View style={styles.buttons}>
          {onCancel && <ActionButton label="Cancel" variant="outlined" onPress={onCancel} />}
          <ActionButton {...mainAction} style={styles.mainButton} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  column: {
    ...COLUMN_STYLE,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  mainButton: { flexGrow: 1 },
}));
