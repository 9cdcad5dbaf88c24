import { DEFAULT_TOUR_COLOR } from '@guidetally/domain/palette';
import { getTemplateTourFields } from '@guidetally/domain/records/defaults';
import type { OperatorFields, Template } from '@guidetally/domain/records/types';
import { useState } from 'react';
import { fillFields } from '../../../shared/components/form/useSchemaForm';
import { useFormatter } from '../../../shared/hooks/useServices';
import type { TourFormValues } from '../services/tourFormSchema';
import type { TourEditorState } from './useTourEditor';

/** Fills the form from a chosen operator or template, without overwriting what the guide typed. */
export function useTourDefaults({ form }: TourEditorState, isNew: boolean) {
  const { formatAmountInput } = useFormatter();
  /** The last value that each field got from a default. A field that differs was typed. */
  const [proposedValues, setProposedValues] = useState(() => ({ ...form.getValues() }));
  const isTyped = (name: keyof TourFormValues) => form.getValues(name) !== proposedValues[name];

  function proposeValues(values: Partial<TourFormValues>) {
    fillFields(form, values);
    setProposedValues((previous) => ({ ...previous, ...values }));
  }

  function applyOperator(id: string | null, operator: OperatorFields | undefined) {
    fillFields(form, { operatorId: id ?? '' });
    if (operator && form.getValues('followsOperatorPay')) {
      proposeValues({
        payType: operator.defaultPayType,
        payRate: formatAmountInput(operator.defaultPayRate),
      });
    }
  }

  /** An existing tour takes only the link and its colour. */
  function applyTemplate(template: Template | undefined) {
    fillFields(form, {
      templateId: template?.id ?? null,
      color: template?.color ?? DEFAULT_TOUR_COLOR,
    });
    if (!template || !isNew) return;

    const { title, meetingPoint, notes, durationMin, payType, payRate } =
      getTemplateTourFields(template);
    const operatorId = template.operatorId ?? form.getValues('operatorId');
    const details = { title, meetingPoint, notes, operatorId, durationMin: String(durationMin) };
    proposeValues(
      Object.fromEntries(
        Object.entries(details).filter(([name]) => !isTyped(name as keyof typeof details)),
      ),
    );
    if (!isTyped('payType') && !isTyped('payRate')) {
      proposeValues({ payType, payRate: formatAmountInput(payRate), followsOperatorPay: false });
    }
  }

  return { applyOperator, applyTemplate };
}
