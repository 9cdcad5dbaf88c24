import { getEntryDays, getEntryTitle } from '@guidetally/domain/agenda/entries';
import type { RepeatRule } from '@guidetally/domain/agenda/series';
import type { FieldsByTable } from '@guidetally/domain/records/types';
import type { EditedRecord } from '../components/form/RecordLoader';
import type { EditorOutcome } from '../components/form/useDiscardGuard';
import { useAskQuestion } from '../components/overlay/DialogProvider';
import { useShowNotice } from '../components/overlay/NoticeProvider';
import type { EntryTable } from '../database/entry.repository';
import { deleteRecords, editRecords, saveFormEdit, writeRecords } from '../database/recordWriter';
import { formatCount } from '../format/phrases';
import { useAccount } from '../hooks/useServices';
import { useSelectDay } from '../store/agendaStore';
import { addSeries, findLaterIds } from './series.service';

const ENTRY_NOUNS: Record<EntryTable, string> = { tours: 'tour', commitments: 'commitment' };
const LATER_ONES = 'This and later ones';
const SERIES_ANSWERS = ['This one', LATER_ONES];

interface EntryActionOptions<
  Table extends EntryTable,
  Fields = FieldsByTable[Table],
> extends EditedRecord<Table> {
  table: Table;
  original: Fields;
  getLaterChanges: (original: Fields, edited: Fields, later: Fields) => Partial<Fields>;
}

/** Saves and deletes a tour or commitment, asking about the rest of its series where it has one. */
export function useEntryActions<Table extends EntryTable>({
  table,
  id,
  stored,
  original,
  getLaterChanges,
}: EntryActionOptions<Table>) {
  const account = useAccount();
  const askQuestion = useAskQuestion();
  const showNotice = useShowNotice();
  const selectDay = useSelectDay();
  const noun = ENTRY_NOUNS[table];

  const loadLaterIds = async () =>
    stored ? account.database.read((reader) => findLaterIds(reader, stored)) : [];
  const describeSeries = (laterIds: string[]) =>
    `It is part of a series, with ${formatCount(laterIds.length, `later ${noun}`)}.`;

  /** Returns the later entries that the edit also applies to, or null if the guide backs out. */
  async function chooseLaterIds(edited: FieldsByTable[Table]): Promise<string[] | null> {
    const laterIds = await loadLaterIds();
    const hasSharedChanges = Object.keys(getLaterChanges(original, edited, original)).length > 0;
    if (laterIds.length === 0 || !hasSharedChanges) return [];
    const answer = await askQuestion({
      title: `Change which ${noun}s?`,
      message: describeSeries(laterIds),
      answers: SERIES_ANSWERS,
    });
    if (answer === null) return null;
    return answer === LATER_ONES ? laterIds : [];
  }

  async function saveEntry(
    edited: FieldsByTable[Table],
    repeat: RepeatRule,
  ): Promise<EditorOutcome> {
    if (repeat.mode !== 'once') {
      const { count, firstDay, undo } = await addSeries(account, table, edited, repeat);
      selectDay(firstDay);
      return showNotice(`${formatCount(count, noun)} added`, undo);
    }
    const laterIds = await chooseLaterIds(edited);
    if (!laterIds) return 'cancelled';
    await writeRecords(account, async (writer) => {
      await saveFormEdit(writer, table, { id, original, edited });
      await editRecords(writer, table, laterIds, (later) =>
        getLaterChanges(original, edited, later),
      );
    });
    const day = getEntryDays(edited).from;
    if (!stored || day !== getEntryDays(original).from) selectDay(day);
  }

  async function deleteEntry(title: string): Promise<EditorOutcome> {
    const laterIds = await loadLaterIds();
    const isInSeries = laterIds.length > 0;
    const answer = await askQuestion({
      title: `Delete this ${noun}?`,
      message: isInSeries
        ? describeSeries(laterIds)
        : `“${title}” stays in Recently deleted for 30 days.`,
      answers: isInSeries ? SERIES_ANSWERS : ['Delete'],
      isDestructive: true,
    });
    if (answer === null) return 'cancelled';
    const ids = answer === LATER_ONES ? [id, ...laterIds] : [id];
    const undo = await writeRecords(account, (writer) => deleteRecords(writer, table, ids));
    showNotice(`${formatCount(ids.length, noun)} deleted`, undo);
  }

  return { saveEntry, deleteEntry: stored && (() => deleteEntry(getEntryTitle(stored))) };
}
