import { getEntryDays, getEntryTitle, type EntryTiming } from '@guidetally/domain/agenda/entries';
import { Callout } from '../components/Callout';
import { describeEntryTime, listOverlapNames } from '../format/phrases';
import { useFormatter } from '../hooks/useServices';
import { useOccurrences } from './useOccurrences';

interface OverlapWarningProps {
  entryId: string;
  timing: EntryTiming;
}

/** Names what the entry in an editor collides with. It does not block saving. */
export function OverlapWarning({ entryId, timing }: OverlapWarningProps) {
  const format = useFormatter();
  const [occurrence] = useOccurrences(timing, [getEntryDays(timing).from]);
  const names = (occurrence?.overlaps ?? [])
    .filter(({ id }) => id !== entryId)
    .map((entry) => `${getEntryTitle(entry)} (${describeEntryTime(format, entry)})`);
  if (names.length === 0) return null;
  return (
    <Callout tone="error" message={`Overlaps ${listOverlapNames(names, 3)}. You can still save.`} />
  );
}
