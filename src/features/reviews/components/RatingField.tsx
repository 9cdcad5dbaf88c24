import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { AppIcon } from '../../../shared/components/AppIcon';
import { AppText } from '../../../shared/components/AppText';
import { FieldRow } from '../../../shared/components/form/FieldRow';
import { useField, type FieldBinding } from '../../../shared/components/form/useField';
import { Tappable } from '../../../shared/components/Tappable';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { radius, sizes, spacing } from '../../../shared/design/tokens';
import { formatCount } from '../../../shared/format/phrases';
import { STAR_VALUES } from './Stars';

export function RatingField<Values extends FieldValues>(
  binding: FieldBinding<Values, number | null>,
) {
  const colors = useColors();
  const styles = useStyles();
  const { value: rating, setValue } = useField(binding);
  return (
    <FieldRow label="Rating" icon="star-outline">
      <View role="radiogroup" aria-label="Rating" style={styles.options}>
        {STAR_VALUES.map((value) => (
          <Tappable
            key={value}
            role="radio"
            aria-label={formatCount(value, 'star')}
            aria-checked={value === rating}
            onPress={() => setValue(value)}
            style={styles.option}
          >
            <AppIcon
              name={value <= (rating ?? 0) ? 'star' : 'star-outline'}
              size={36}
              color={colors.star}
            />
          </Tappable>
        ))}
        <Tappable
          role="radio"
          aria-checked={rating === null}
          onPress={() => setValue(null)}
          style={[styles.option, styles.none, rating === null && styles.checkedNone]}
        >
          <AppText variant="strong">No rating</AppText>
        </Tappable>
      </View>
    </FieldRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  none: { paddingHorizontal: spacing.md, borderRadius: radius.full },
  checkedNone: { backgroundColor: colors.tones.purple.tint },
}));
