import { SWATCHES } from '@guidetally/domain/palette';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../../design/theme';
import { radius, sizes, spacing } from '../../design/tokens';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { FieldRow } from './FieldRow';
import { useField, type FieldBinding } from './useField';

const SIX_COLUMN_MIN_WIDTH = 360;

/** The twelve named template colours. */
export function SwatchField<Values extends FieldValues>(binding: FieldBinding<Values, string>) {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const { value, setValue, error } = useField(binding);
  const optionWidth = width / fontScale >= SIX_COLUMN_MIN_WIDTH ? '16.6%' : '25%';
  return (
    <FieldRow label="Color" icon="palette-outline" error={error}>
      <View role="radiogroup" aria-label="Color" style={styles.options}>
        {Object.entries(SWATCHES).map(([name, color]) => {
          const isChecked = color === value.toUpperCase();
          return (
            <Tappable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isChecked}
              onPress={() => setValue(color)}
              style={[styles.option, { width: optionWidth }]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isChecked && <AppIcon name="check-bold" color={colors.onSolid} />}
              </View>
              <AppText variant={isChecked ? 'label' : 'caption'} isMuted={!isChecked} isCompact>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
