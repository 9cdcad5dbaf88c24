import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../design/theme';
import { radius, spacing, type Tone } from '../design/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface CalloutProps {
  tone: Tone;
  message: string;
  children?: ReactNode;
}

/** A tinted message, with optional details or buttons below it. */
export function Callout({ tone, message, children }: CalloutProps) {
  const { ink, tint } = useColors().tones[tone];
  const isProblem = tone === 'error' || tone === 'warning';
  return (
    <View style={[styles.box, { backgroundColor: tint }]}>
      <View role={isProblem ? 'alert' : undefined} aria-live="polite" style={styles.message}>
        <AppIcon name={isProblem ? 'alert-outline' : 'information-outline'} size={20} color={ink} />
        <AppText variant="strong" color={ink}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  message: { flexDirection: 'row', gap: spacing.sm },
});
