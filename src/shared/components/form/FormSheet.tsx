import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { Sheet } from '../overlay/Sheet';
import { useConfirmDiscard } from './useDiscardGuard';
import { useSubmit, type SchemaForm } from './useSchemaForm';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  saveLabel: string;
  form: SchemaForm<Values, Output>;
  onSave: (output: Output) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A small editor in a sheet, on top of a full one. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  saveLabel,
  form,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values, Output>) {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, isSubmitting, failure } = useSubmit(form, (output) =>
    onSave(output).then(onClose),
  );
  return (
    <Sheet
      title={title}
      onDismiss={isDirty ? () => confirmDiscard(onClose) : onClose}
      footer={
        <>
          {failure !== undefined && <Callout tone="error" message={failure} />}
          <ActionButton label={saveLabel} onPress={submitForm} isBusy={isSubmitting} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
