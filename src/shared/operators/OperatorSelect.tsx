import type { OperatorFields } from '@guidetally/domain/records/types';
import { useState } from 'react';
import { SelectRow } from '../components/form/SelectRow';
import { findOperators } from '../database/operator.repository';
import { describeRate, getOperatorName } from '../format/phrases';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useFormatter } from '../hooks/useServices';
import { useAppNavigation } from '../navigation/routes';
import { NewOperatorSheet } from './NewOperatorSheet';

interface OperatorSelectProps {
  label: string;
  value: string | null;
  onSelect: (id: string | null, operator: OperatorFields | undefined) => void;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A form row that picks an operator, or creates one. */
export function OperatorSelect({ onSelect, isOptional, ...row }: OperatorSelectProps) {
  const navigation = useAppNavigation();
  const format = useFormatter();
  const operators = useLiveQuery(['operators'], findOperators);
  const [isCreating, setIsCreating] = useState(false);

  const options = (operators ?? []).map(({ id, name, defaultPayType, defaultPayRate }) => ({
    value: id,
    title: name,
    subtitle: describeRate(format, defaultPayType, defaultPayRate),
  }));
  const missingText = isOptional ? 'None' : getOperatorName(undefined);
  const placeholder = row.value ? missingText : 'Choose an operator';

  return (
    <>
      <SelectRow
        {...row}
        icon="office-building-outline"
        placeholder={operators ? placeholder : ' '}
        options={isOptional ? [{ value: null, title: 'None' }, ...options] : options}
        onSelect={(id) =>
          onSelect(
            id,
            operators?.find((operator) => operator.id === id),
          )
        }
        actions={[
          { label: 'New operator', onPress: () => setIsCreating(true) },
          { label: 'Manage operators', onPress: () => navigation.navigate('Operators') },
        ]}
      />
      {isCreating && <NewOperatorSheet onCreated={onSelect} onClose={() => setIsCreating(false)} />}
    </>
  );
}
