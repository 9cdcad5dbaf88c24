import type { CommitmentType } from '@guidetally/domain/records/types';
import { View } from 'react-native';
import { AppIcon } from '../../../shared/components/AppIcon';
import { AppText } from '../../../shared/components/AppText';
import { Tappable } from '../../../shared/components/Tappable';
import { COMMITMENT_TYPE_DISPLAY, listChoices } from '../../../shared/design/enumDisplay';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { radius, spacing } from '../../../shared/design/tokens';

interface TypeSelectorProps {
  selected: CommitmentType;
  onSelect: (type: CommitmentType) => void;
}

export function TypeSelector({ selected, onSelect }: TypeSelectorProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Type" style={styles.options}>
      {listChoices(COMMITMENT_TYPE_DISPLAY).map(({ value, label, icon }) => (
        <Tappable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={styles.option}
        >
          <View style={[styles.circle, value === selected && styles.selectedCircle]}>
            <AppIcon
              name={icon}
              size={28}
              color={value === selected ? colors.onPrimary : colors.tones.success.ink}
            />
          </View>
          <AppText variant="strong" isMuted={value !== selected} isCompact>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', padding: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.tones.success.tint,
  },
  selectedCircle: { backgroundColor: colors.primary },
}));
