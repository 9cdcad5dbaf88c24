import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useColors } from '../design/theme';
import { COMPACT_FONT_SCALE, typography } from '../design/tokens';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  isStruck?: boolean;
  /** Limits scaling, for text inside fixed-size chrome. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isMuted,
  isCentered,
  isStruck,
  isCompact,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={
        isCompact || variant === 'figureLarge' ? COMPACT_FONT_SCALE : undefined
      }
      {...props}
      style={[
        styles.base,
        styles[variant],
        { color: color ?? (isMuted ? colors.secondaryText : colors.text) },
        isCentered && styles.centered,
        isStruck && styles.struck,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
