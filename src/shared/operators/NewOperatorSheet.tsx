import type { OperatorFields } from '@guidetally/domain/records/types';
import { useState } from 'react';
import { FormSheet } from '../components/form/FormSheet';
import { useAccount } from '../hooks/useServices';
import { OperatorFormFields, useOperatorForm } from './operatorForm';

interface NewOperatorSheetProps {
  onCreated: (id: string, operator: OperatorFields) => void;
  onClose: () => void;
}

/** Creates an operator on top of another editor, whose form stays as it is. */
export function NewOperatorSheet({ onCreated, onClose }: NewOperatorSheetProps) {
  const [id] = useState(useAccount().createId);
  const { form, saveOperator } = useOperatorForm(id);

  async function createOperator(operator: OperatorFields) {
    await saveOperator(operator);
    onCreated(id, operator);
  }

  return (
    <FormSheet
      title="New operator"
      saveLabel="Save operator"
      form={form}
      onSave={createOperator}
      onClose={onClose}
    >
      <OperatorFormFields form={form} />
    </FormSheet>
  );
}
