import { templateSchema } from '@guidetally/domain/records/schemas';
import type { TemplateFields } from '@guidetally/domain/records/types';
import { useState } from 'react';
import { z } from 'zod';
import { ActionButton } from '../../../shared/components/ActionButton';
import { FormSheet } from '../../../shared/components/form/FormSheet';
import { createTextInput } from '../../../shared/components/form/inputSchemas';
import { SwatchField } from '../../../shared/components/form/SwatchField';
import { TextField } from '../../../shared/components/form/TextField';
import { fillFields, useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import { addRecords, writeRecords } from '../../../shared/database/recordWriter';
import { useAccount } from '../../../shared/hooks/useServices';
import type { TourSectionProps } from '../hooks/useTourEditor';

const COPIED_INPUT_NAMES = {
  durationMin: true,
  meetingPoint: true,
  payType: true,
  payRate: true,
  notes: true,
} as const;

const appearanceSchema = z.object({
  name: createTextInput(templateSchema.shape.name),
  color: templateSchema.shape.color,
});

interface TemplateSheetProps extends TourSectionProps {
  template: TemplateFields;
  onClose: () => void;
}

function TemplateSheet({ editor, template, onClose }: TemplateSheetProps) {
  const account = useAccount();
  const showNotice = useShowNotice();
  const form = useSchemaForm(appearanceSchema, { name: template.name, color: template.color });

  async function saveTemplate({ name, color }: z.output<typeof appearanceSchema>) {
    const templateId = account.createId();
    await writeRecords(account, (writer) =>
      addRecords(writer, 'templates', [[templateId, { ...template, name, color }]]),
    );
    fillFields(editor.form, { templateId, color, followsOperatorPay: false });
    showNotice('Template saved');
  }

  return (
    <FormSheet
      title="New template"
      saveLabel="Save template"
      form={form}
      onSave={saveTemplate}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" icon="content-copy" />
      <SwatchField control={form.control} name="color" />
    </FormSheet>
  );
}

/** Makes a template from the form as it stands, and links the tour to it. */
export function SaveAsTemplateButton({ editor }: TourSectionProps) {
  const showNotice = useShowNotice();
  const [template, setTemplate] = useState<TemplateFields | null>(null);

  function openSheet() {
    const values = editor.form.getValues();
    const copied = editor.inputs.pick(COPIED_INPUT_NAMES).safeParse(values).data;
    if (copied)
      return setTemplate({
        ...copied,
        name: values.title,
        color: values.color,
        operatorId: values.operatorId || null,
      });
    void editor.form.trigger(
      Object.keys(COPIED_INPUT_NAMES) as (keyof typeof COPIED_INPUT_NAMES)[],
    );
    showNotice('Correct the fields marked in red first.');
  }

  return (
    <>
      <ActionButton
        label="Save as template"
        icon="content-copy"
        variant="outlined"
        onPress={openSheet}
      />
      {template && (
        <TemplateSheet editor={editor} template={template} onClose={() => setTemplate(null)} />
      )}
    </>
  );
}
