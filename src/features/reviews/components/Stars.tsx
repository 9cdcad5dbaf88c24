import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../shared/components/AppIcon';
import { AppText } from '../../../shared/components/AppText';
import { useColors } from '../../../shared/design/theme';
import { formatCount } from '../../../shared/format/phrases';

export const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarsProps {
  rating: number | null;
}

export function Stars({ rating }: StarsProps) {
  const colors = useColors();
  if (rating === null) return <AppText isMuted>No rating</AppText>;
  return (
    <View accessible role="img" aria-label={formatCount(rating, 'star')} style={styles.stars}>
      {STAR_VALUES.map((value) => (
        <AppIcon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={20}
          color={colors.star}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
