import { getCommitmentTitle } from '@guidetally/domain/agenda/entries';
import { getLaterCommitmentChanges } from '@guidetally/domain/agenda/series';
import type { Day } from '@guidetally/domain/calendar';
import type { CommitmentType } from '@guidetally/domain/records/types';
import { useWatch } from 'react-hook-form';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import { RecordLoader, type EditedRecord } from '../../../shared/components/form/RecordLoader';
import { TextField } from '../../../shared/components/form/TextField';
import { fillFields, useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { OverlapWarning } from '../../../shared/entries/OverlapWarning';
import { RepeatSection } from '../../../shared/entries/RepeatSection';
import { useEntryActions } from '../../../shared/entries/useEntryActions';
import { useInitialDay } from '../../../shared/hooks/useInitialDay';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { PeriodSection } from '../components/PeriodSection';
import { TypeSelector } from '../components/TypeSelector';
import {
  commitmentFormSchema,
  commitmentTimingSchema,
  createCommitmentDraft,
  toCommitmentFormValues,
} from '../services/commitmentFormSchema';

interface CommitmentEditorProps {
  record: EditedRecord<'commitments'>;
  day: Day;
}

function CommitmentEditor({ record, day }: CommitmentEditorProps) {
  const original = record.stored ?? createCommitmentDraft(day);
  const form = useSchemaForm(commitmentFormSchema, toCommitmentFormValues(original));
  const { control } = form;
  const [type, allDay, repeat] = useWatch({ control, name: ['type', 'allDay', 'repeat'] });
  const timing = commitmentTimingSchema.safeParse(useWatch({ control })).data;
  const { saveEntry, deleteEntry } = useEntryActions({
    ...record,
    table: 'commitments',
    original,
    getLaterChanges: getLaterCommitmentChanges,
  });

  /** A new rest entry lasts all day and the others are timed, until the guide says otherwise. */
  function selectType(newType: CommitmentType) {
    const followsType = !record.stored && allDay === (type === 'rest');
    fillFields(form, { type: newType, allDay: followsType ? newType === 'rest' : allDay });
  }

  return (
    <EditorPage
      title={record.stored ? 'Edit commitment' : 'New commitment'}
      form={form}
      onSave={(output) => saveEntry(output.fields, output.repeat)}
      onDelete={deleteEntry}
    >
      <Section>
        <TypeSelector selected={type} onSelect={selectType} />
        <TextField
          control={control}
          name="title"
          label="Title"
          icon="pencil-outline"
          input={{ placeholder: getCommitmentTitle({ type, title: '' }) }}
        />
      </Section>
      <PeriodSection form={form} />
      {timing && repeat.mode === 'once' && <OverlapWarning entryId={record.id} timing={timing} />}
      {!record.stored && <RepeatSection control={control} name="repeat" timing={timing} />}
      <Section>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          icon="note-text-outline"
          input={{ multiline: true }}
        />
      </Section>
    </EditorPage>
  );
}

export function CommitmentEditorScreen({ route: { params } }: ScreenProps<'CommitmentEditor'>) {
  const day = useInitialDay(params?.day);
  return (
    <RecordLoader table="commitments" id={params?.id}>
      {(record) => <CommitmentEditor record={record} day={day} />}
    </RecordLoader>
  );
}
