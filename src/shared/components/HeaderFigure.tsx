import { StyleSheet, View } from 'react-native';
import { useColors } from '../design/theme';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';

interface HeaderFigureProps {
  label: string;
  /** Undefined while loading. */
  value: string | number | undefined;
}

/** One figure over its caption, in the band that continues a header. */
export function HeaderFigure({ label, value = ' ' }: HeaderFigureProps) {
  const colors = useColors();
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <AppText variant="figure" isCompact color={colors.onSolid}>
        {value}
      </AppText>
      <AppText variant="caption" isCompact color={colors.onSolid}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center', paddingBottom: spacing.md },
});
