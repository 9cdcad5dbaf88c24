import { useController, useWatch } from 'react-hook-form';
import { TextField } from '../../../shared/components/form/TextField';
import { Section } from '../../../shared/components/layout/Section';
import { TemplateSelect } from '../../../shared/entries/TemplateSelect';
import { OperatorSelect } from '../../../shared/operators/OperatorSelect';
import { useTourDefaults } from '../hooks/useTourDefaults';
import type { TourSectionProps } from '../hooks/useTourEditor';

interface IdentitySectionProps extends TourSectionProps {
  isNew: boolean;
}

/** The tour's title, operator and template. */
export function IdentitySection({ editor, isNew }: IdentitySectionProps) {
  const { control } = editor.form;
  const { field: operatorField, fieldState: operatorState } = useController({
    control,
    name: 'operatorId',
  });
  const templateId = useWatch({ control, name: 'templateId' });
  const { applyOperator, applyTemplate } = useTourDefaults(editor, isNew);

  return (
    <Section>
      <TextField control={control} name="title" label="Title" icon="flag-outline" />
      <OperatorSelect
        label="Operator"
        value={operatorField.value}
        error={operatorState.error?.message}
        onSelect={applyOperator}
      />
      <TemplateSelect value={templateId} onSelect={applyTemplate} />
    </Section>
  );
}
