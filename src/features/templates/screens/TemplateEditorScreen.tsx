import { SWATCHES } from '@guidetally/domain/palette';
import { DEFAULT_TOUR_FIELDS } from '@guidetally/domain/records/defaults';
import { templateSchema } from '@guidetally/domain/records/schemas';
import type { OperatorFields, TemplateFields } from '@guidetally/domain/records/types';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DurationField } from '../../../shared/components/form/DurationField';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import {
  createAmountInput,
  createIntegerInput,
  createTextInput,
} from '../../../shared/components/form/inputSchemas';
import { RateFields } from '../../../shared/components/form/RateFields';
import { RecordLoader, type EditedRecord } from '../../../shared/components/form/RecordLoader';
import { SwatchField } from '../../../shared/components/form/SwatchField';
import { TextField } from '../../../shared/components/form/TextField';
import { fillFields, useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { writeRecords } from '../../../shared/database/recordWriter';
import { useDeleteRecord } from '../../../shared/hooks/useDeleteRecord';
import { useAccount, useFormatter, usePorts } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { OperatorSelect } from '../../../shared/operators/OperatorSelect';
import type { DeviceLocale } from '../../../shared/ports';
import { deleteTemplate, saveTemplate } from '../services/template.service';

const NEW_TEMPLATE: TemplateFields = {
  name: '',
  color: SWATCHES.Teal,
  operatorId: null,
  durationMin: DEFAULT_TOUR_FIELDS.durationMin,
  meetingPoint: '',
  payType: 'fixed',
  payRate: 0,
  notes: '',
};

function createFormSchema(locale: DeviceLocale) {
  const { shape } = templateSchema;
  return z.object({
    name: createTextInput(shape.name),
    color: shape.color,
    operatorId: shape.operatorId.unwrap(),
    durationMin: createIntegerInput(shape.durationMin),
    meetingPoint: createTextInput(shape.meetingPoint),
    payType: shape.payType,
    payRate: createAmountInput(locale),
    notes: createTextInput(shape.notes),
  });
}

function TemplateEditor({ id, stored }: EditedRecord<'templates'>) {
  const account = useAccount();
  const { formatAmountInput } = useFormatter();
  const original = stored ?? NEW_TEMPLATE;
  const form = useSchemaForm(createFormSchema(usePorts().locale), {
    ...original,
    durationMin: String(original.durationMin),
    payRate: formatAmountInput(original.payRate),
  });
  const { control } = form;
  const operatorId = useWatch({ control, name: 'operatorId' });
  const [followsOperatorPay, setFollowsOperatorPay] = useState(!stored);
  const confirmAndDelete = useDeleteRecord(
    'template',
    'Tours made from it stay in your agenda.',
    (writer) => deleteTemplate(writer, id),
  );

  function applyOperator(newOperatorId: string | null, operator: OperatorFields | undefined) {
    fillFields(form, { operatorId: newOperatorId });
    if (operator && followsOperatorPay)
      fillFields(form, {
        payType: operator.defaultPayType,
        payRate: formatAmountInput(operator.defaultPayRate),
      });
  }

  async function saveForm(edited: TemplateFields) {
    await writeRecords(account, (writer) => saveTemplate(writer, { id, original, edited }));
  }

  return (
    <EditorPage
      title={stored ? 'Edit template' : 'New template'}
      form={form}
      onSave={saveForm}
      onDelete={stored && confirmAndDelete}
    >
      <Section>
        <TextField control={control} name="name" label="Name" icon="flag-outline" />
        <SwatchField control={control} name="color" />
      </Section>
      <Section label="Tour">
        <OperatorSelect
          label="Default operator"
          isOptional
          value={operatorId}
          onSelect={applyOperator}
        />
        <DurationField control={control} name="durationMin" />
        <TextField
          control={control}
          name="meetingPoint"
          label="Meeting point"
          icon="map-marker-outline"
        />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          icon="note-text-outline"
          input={{ multiline: true }}
        />
      </Section>
      <Section label="Pay">
        <RateFields
          control={control}
          typeName="payType"
          rateName="payRate"
          onEdit={() => setFollowsOperatorPay(false)}
        />
      </Section>
    </EditorPage>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  return (
    <RecordLoader table="templates" id={route.params?.id}>
      {(record) => <TemplateEditor {...record} />}
    </RecordLoader>
  );
}
