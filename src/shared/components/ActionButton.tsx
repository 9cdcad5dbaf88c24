import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../design/theme';
import { radius, sizes, spacing, type Colors } from '../design/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export type ButtonVariant = 'filled' | 'outlined' | 'text' | 'danger';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(variant: ButtonVariant, colors: Colors) {
  const { primary, onPrimary, outline, error, tones } = colors;
  return {
    filled: { ink: onPrimary, backgroundColor: primary, borderColor: primary },
    outlined: { ink: tones.success.ink, borderColor: outline },
    text: { ink: tones.success.ink, borderColor: 'transparent' },
    danger: { ink: error, borderColor: error },
  }[variant];
}

/** A labelled button. Unlike Paper's, its label wraps at large text sizes. */
export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy,
  style,
}: ActionButtonProps) {
  const { ink, ...surface } = getVariantColors(variant, useColors());
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, surface, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <AppIcon name={icon} size={20} color={ink} />
      )}
      <AppText variant="cardTitle" color={ink} isCentered>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
