import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface IconLineProps {
  icon: IconName;
  text: string;
  color?: string;
}

/** A line of detail inside a card. It renders nothing for empty text. */
export function IconLine({ icon, text, color }: IconLineProps) {
  if (text === '') return null;
  return (
    <View style={styles.line}>
      <AppIcon name={icon} size={18} color={color} />
      <AppText color={color}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
});
