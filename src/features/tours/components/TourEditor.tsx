import { getLaterTourChanges } from '@guidetally/domain/agenda/series';
import { clampToSupportedDays, shiftDays } from '@guidetally/domain/calendar';
import { ActionButton } from '../../../shared/components/ActionButton';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import type { EditedRecord } from '../../../shared/components/form/RecordLoader';
import { useEntryActions } from '../../../shared/entries/useEntryActions';
import { useToday } from '../../../shared/hooks/useNow';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useTourEditor } from '../hooks/useTourEditor';
import type { TourDraft } from '../services/tourDraft.service';
import { ExtrasSection } from './ExtrasSection';
import { GroupSection } from './GroupSection';
import { IdentitySection } from './IdentitySection';
import { LinkedMediaSection } from './LinkedMediaSection';
import { PaymentSection } from './PaymentSection';
import { PaySection } from './PaySection';
import { SaveAsTemplateButton } from './SaveAsTemplateButton';
import { WhenSection } from './WhenSection';

interface TourEditorProps {
  record: EditedRecord<'tours'>;
  draft: TourDraft;
}

export function TourEditor({ record, draft }: TourEditorProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const editor = useTourEditor(draft);
  const { id, stored } = record;
  const { saveEntry, deleteEntry } = useEntryActions({
    ...record,
    table: 'tours',
    original: draft.fields,
    getLaterChanges: getLaterTourChanges,
  });

  function openDuplicate() {
    const { date } = draft.fields;
    const day = date < today ? today : clampToSupportedDays(shiftDays(date, 1));
    navigation.replace('TourEditor', { duplicateOf: id, day });
  }

  return (
    <EditorPage
      title={stored ? 'Edit tour' : 'New tour'}
      form={editor.form}
      onSave={({ fields, repeat }) => saveEntry(fields, repeat)}
      onDelete={deleteEntry}
    >
      <IdentitySection editor={editor} isNew={!stored} />
      <WhenSection editor={editor} record={record} />
      <GroupSection editor={editor} />
      <PaySection editor={editor} />
      <PaymentSection editor={editor} />
      <ExtrasSection editor={editor} />
      {stored && <LinkedMediaSection tourId={id} />}
      <SaveAsTemplateButton editor={editor} />
      {stored && (
        <ActionButton
          label="Duplicate"
          icon="calendar-plus"
          variant="outlined"
          onPress={openDuplicate}
        />
      )}
    </EditorPage>
  );
}
