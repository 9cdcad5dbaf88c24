import { StyleSheet, View } from 'react-native';
import { useColors } from '../design/theme';
import { radius, spacing, type Tone } from '../design/tokens';
import { AppText } from './AppText';

interface StatusPillProps {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusPillProps) {
  const { ink, tint } = useColors().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <AppText variant="label" color={ink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
});
