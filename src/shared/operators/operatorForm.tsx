import { operatorSchema } from '@guidetally/domain/records/schemas';
import type { OperatorFields } from '@guidetally/domain/records/types';
import { normalizeName } from '@guidetally/domain/text';
import { Divider } from 'react-native-paper';
import { z } from 'zod';
import { createAmountInput, createTextInput } from '../components/form/inputSchemas';
import { RateFields } from '../components/form/RateFields';
import { TextField } from '../components/form/TextField';
import { useSchemaForm } from '../components/form/useSchemaForm';
import { findOperators } from '../database/operator.repository';
import { saveFormEdit, writeRecords } from '../database/recordWriter';
import { useAccount, useFormatter, usePorts } from '../hooks/useServices';

const NEW_OPERATOR: OperatorFields = {
  name: '',
  defaultPayType: 'fixed',
  defaultPayRate: 0,
  contactNote: '',
};

/** The form of the operator editor and of "New operator" inside other editors. */
export function useOperatorForm(id: string, original = NEW_OPERATOR) {
  const account = useAccount();
  const { formatAmountInput } = useFormatter();
  const { shape } = operatorSchema;

  async function isNameAvailable(name: string) {
    if (name === original.name) return true;
    const operators = await account.database.read(findOperators);
    return !operators.some(
      (other) => other.id !== id && normalizeName(other.name) === normalizeName(name),
    );
  }

  const schema = z.object({
    name: createTextInput(shape.name).refine(
      isNameAvailable,
      'You already have an operator with this name.',
    ),
    defaultPayType: shape.defaultPayType,
    defaultPayRate: createAmountInput(usePorts().locale, { isOptional: true }),
    contactNote: createTextInput(shape.contactNote),
  });
  const form = useSchemaForm(schema, {
    ...original,
    defaultPayRate: original.defaultPayRate === 0 ? '' : formatAmountInput(original.defaultPayRate),
  });

  async function saveOperator(edited: OperatorFields) {
    await writeRecords(account, (writer) =>
      saveFormEdit(writer, 'operators', { id, original, edited }),
    );
  }

  return { form, saveOperator };
}

interface OperatorFormFieldsProps {
  form: ReturnType<typeof useOperatorForm>['form'];
}

export function OperatorFormFields({ form: { control } }: OperatorFormFieldsProps) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="office-building-outline"
        input={{ autoCapitalize: 'words' }}
      />
      <Divider />
      <RateFields control={control} typeName="defaultPayType" rateName="defaultPayRate" />
      <Divider />
      <TextField
        control={control}
        name="contactNote"
        label="Contact note"
        icon="card-account-phone-outline"
        input={{ multiline: true, placeholder: 'Who to call, phone, e-mail' }}
      />
    </>
  );
}
