import type { Template } from '@guidetally/domain/records/types';
import { SelectRow } from '../components/form/SelectRow';
import { findTemplates } from '../database/template.repository';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useAppNavigation } from '../navigation/routes';

interface TemplateSelectProps {
  value: string | null;
  onSelect: (template: Template | undefined) => void;
  hint?: string;
}

/** A form row that picks a template, or none. */
export function TemplateSelect({ onSelect, ...row }: TemplateSelectProps) {
  const navigation = useAppNavigation();
  const templates = useLiveQuery(['templates'], findTemplates) ?? [];
  return (
    <SelectRow
      {...row}
      label="Template"
      icon="content-copy"
      placeholder="None"
      options={[
        { value: null, title: 'None' },
        ...templates.map(({ id, name, color }) => ({ value: id, title: name, swatch: color })),
      ]}
      onSelect={(id) => onSelect(templates.find((template) => template.id === id))}
      actions={[{ label: 'Manage templates', onPress: () => navigation.navigate('Templates') }]}
    />
  );
}
