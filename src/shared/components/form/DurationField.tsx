import { LIMITS } from '@guidetally/domain/limits';
import type { FieldValues } from 'react-hook-form';
import { formatMinutes } from '../../format/phrases';
import { StepperField } from './StepperField';
import type { FieldBinding } from './useField';

const RANGE = { min: LIMITS.minDurationMin, max: LIMITS.maxDurationMin, step: 15 };
const PRESETS = [60, 120, 180, 240, 480].map((minutes) => ({
  value: String(minutes),
  label: formatMinutes(minutes),
}));

export function DurationField<Values extends FieldValues>(binding: FieldBinding<Values, string>) {
  return (
    <StepperField
      {...binding}
      label="Duration in minutes"
      icon="timer-outline"
      noun="minutes"
      range={RANGE}
      presets={PRESETS}
    />
  );
}
