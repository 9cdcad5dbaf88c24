import { View } from 'react-native';
import { createThemedStyles, useColors } from '../design/theme';
import { radius, sizes, spacing, type HeaderColor } from '../design/tokens';
import { AppText } from './AppText';
import type { Choice } from './ChoicePills';
import { Tappable } from './Tappable';

interface HeaderSegmentsProps<Value> {
  choices: readonly Choice<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
  headerColor?: HeaderColor;
}

/** A segmented control that sits on a header's colour. */
export function HeaderSegments<Value extends string>({
  choices,
  selected,
  onSelect,
  headerColor = 'green',
}: HeaderSegmentsProps<Value>) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {choices.map(({ value, label }) => (
        <Tappable
          key={value}
          role="tab"
          aria-selected={value === selected}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selected && styles.selectedSegment]}
        >
          <AppText
            variant="cardTitle"
            isCompact
            color={value === selected ? colors.headers[headerColor] : colors.onSolid}
          >
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.headerInset,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.card,
  },
  selectedSegment: { backgroundColor: colors.onSolid },
}));
