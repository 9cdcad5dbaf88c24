import type { TourFields } from '@guidetally/domain/records/types';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { useToday } from '../../../shared/hooks/useNow';
import { useFormatter, usePorts } from '../../../shared/hooks/useServices';
import type { TourDraft } from '../services/tourDraft.service';
import {
  createTourFormSchema,
  createTourInputs,
  PAY_INPUT_NAMES,
  resolvePay,
  toTourFormValues,
  type TourForm,
  type TourInputs,
} from '../services/tourFormSchema';

/** What each section of the tour editor works on. */
export interface TourEditorState {
  form: TourForm;
  inputs: TourInputs;
  original: TourFields;
}

export interface TourSectionProps {
  editor: TourEditorState;
}

export function useTourEditor(draft: TourDraft): TourEditorState {
  const { locale } = usePorts();
  const inputs = useMemo(() => createTourInputs(locale), [locale]);
  const form = useSchemaForm(
    createTourFormSchema(inputs, draft.fields, useToday()),
    toTourFormValues(draft, useFormatter()),
  );
  return { form, inputs, original: draft.fields };
}

/** Returns the pay as the form stands, or undefined while one of its inputs is invalid. */
export function useLivePay({ form, inputs }: TourEditorState) {
  const schema = useMemo(() => inputs.pick(PAY_INPUT_NAMES), [inputs]);
  const payInputs = schema.safeParse(useWatch({ control: form.control })).data;
  return payInputs && { ...payInputs, ...resolvePay(payInputs) };
}

/** Returns the tour's place in time, or undefined while one of its inputs is invalid. */
export function useLiveTiming({ form, inputs }: TourEditorState) {
  const schema = useMemo(
    () => inputs.pick({ date: true, meetingTime: true, durationMin: true, bookingStatus: true }),
    [inputs],
  );
  return schema.safeParse(useWatch({ control: form.control })).data;
}
