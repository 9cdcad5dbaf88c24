import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../design/theme';
import { sizes, spacing } from '../design/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Tappable } from './Tappable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shows a swatch in place of the icon. */
  swatch?: string;
  isDanger?: boolean;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  swatch,
  isDanger,
  trailing,
  onPress,
}: ListRowProps) {
  const colors = useColors();
  const content = (
    <>
      {icon && <AppIcon name={icon} color={isDanger ? colors.error : colors.primary} />}
      {swatch !== undefined && <ColorDot color={swatch} size={24} />}
      <View style={styles.texts}>
        <AppText variant="cardTitle" color={isDanger ? colors.error : undefined}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText isMuted numberOfLines={6}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <AppIcon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
