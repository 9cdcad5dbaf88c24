import { getEndOfDay } from '@guidetally/domain/calendar';
import type { Tour } from '@guidetally/domain/records/types';
import { useCallback, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppText } from '../components/AppText';
import { FieldRow } from '../components/form/FieldRow';
import { SelectButton } from '../components/form/SelectButton';
import { useField, type FieldBinding } from '../components/form/useField';
import { SectionBlock } from '../components/layout/Section';
import { ListRow } from '../components/ListRow';
import { Sheet } from '../components/overlay/Sheet';
import { RecordRow } from '../components/RecordRow';
import { SearchBox } from '../components/SearchBox';
import type { Reader } from '../database/database';
import { searchRecords } from '../database/search.repository';
import { joinDetails } from '../format/phrases';
import { useLiveQuery, useLiveRecord } from '../hooks/useLiveQuery';
import { useToday } from '../hooks/useNow';
import { useFormatter } from '../hooks/useServices';

const MAX_RESULT_COUNT = 30;

interface TourSheetProps {
  onSelect: (tourId: string | null) => void;
  onDismiss: () => void;
}

/** Returns the most recent matching tours, followed by upcoming ones if there is room. */
async function findLinkableTours(reader: Reader, query: string, today: string): Promise<Tour[]> {
  const recent = await searchRecords(
    reader,
    'tours',
    query,
    'AND start <= ? ORDER BY start DESC LIMIT ?',
    [getEndOfDay(today), MAX_RESULT_COUNT],
  );
  const upcoming = await searchRecords(
    reader,
    'tours',
    query,
    'AND start > ? ORDER BY start LIMIT ?',
    [getEndOfDay(today), MAX_RESULT_COUNT - recent.length],
  );
  return [...recent, ...upcoming];
}

function TourSheet({ onSelect, onDismiss }: TourSheetProps) {
  const today = useToday();
  const [query, setQuery] = useState('');
  const tours = useLiveQuery(
    ['tours'],
    useCallback((reader: Reader) => findLinkableTours(reader, query, today), [query, today]),
  );
  return (
    <Sheet
      title="Link a tour"
      onDismiss={onDismiss}
      header={<SearchBox label="Search tours" onChange={setQuery} />}
    >
      <ListRow icon="link-off" title="No tour" trailing={false} onPress={() => onSelect(null)} />
      {tours?.map((tour) => (
        <RecordRow
          key={tour.id}
          table="tours"
          record={tour}
          trailing={false}
          onPress={() => onSelect(tour.id)}
        />
      ))}
      <SectionBlock>
        <AppText isMuted>Search by title, operator, or a date such as {today}.</AppText>
      </SectionBlock>
    </Sheet>
  );
}

/** Links a review or photo to a tour. */
export function TourLinkField<Values extends FieldValues>(
  binding: FieldBinding<Values, string | null>,
) {
  const { formatDay } = useFormatter();
  const { value, setValue } = useField(binding);
  const tour = useLiveRecord('tours', value);
  const [isOpen, setIsOpen] = useState(false);

  function selectTour(tourId: string | null) {
    setIsOpen(false);
    setValue(tourId);
  }

  return (
    <FieldRow label="Tour" icon="flag-outline">
      <SelectButton
        label="Tour"
        text={tour ? joinDetails(tour.title, formatDay(tour.date)) : 'No tour'}
        swatch={tour?.color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TourSheet onSelect={selectTour} onDismiss={() => setIsOpen(false)} />}
    </FieldRow>
  );
}
