import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { radius } from '../design/tokens';

interface RatioBarProps {
  label: string;
  part: number;
  whole: number;
}

export function RatioBar({ label, part, whole }: RatioBarProps) {
  const styles = useStyles();
  const percent = whole > 0 ? Math.floor((part / whole) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.full, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: '100%', backgroundColor: colors.chart.collected },
}));
