import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../design/theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

interface PeriodStepperProps {
  /** Completes the arrows' names: "Previous month". */
  unit: string;
  onStep: (direction: -1 | 1) => void;
  /** The period's name, or a control that shows it. */
  children: ReactNode;
}

export function PeriodStepper({ unit, onStep, children }: PeriodStepperProps) {
  const colors = useColors();
  return (
    <View style={styles.stepper}>
      <IconAction
        icon="chevron-left"
        label={`Previous ${unit}`}
        color={colors.text}
        onPress={() => onStep(-1)}
      />
      {typeof children === 'string' ? (
        <AppText variant="cardTitle" isCentered isCompact aria-live="polite">
          {children}
        </AppText>
      ) : (
        children
      )}
      <IconAction
        icon="chevron-right"
        label={`Next ${unit}`}
        color={colors.text}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
