import { isTour } from '@guidetally/domain/records/types';
import { useCallback, useState } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { EmptyCard } from '../../../shared/components/EmptyCard';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section } from '../../../shared/components/layout/Section';
import { RecordRow } from '../../../shared/components/RecordRow';
import { SearchBox } from '../../../shared/components/SearchBox';
import type { Reader } from '../../../shared/database/database';
import { findOperatorsById } from '../../../shared/database/operator.repository';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useToday } from '../../../shared/hooks/useNow';
import { useOpenEditor } from '../../../shared/navigation/useOpenEditor';
import { searchEntries } from '../services/search.service';

const MORE_RESULT_COUNT = 30;

export function SearchScreen() {
  const today = useToday();
  const { openRecord } = useOpenEditor();
  const [search, setSearch] = useState<{ query: string; limits?: Record<string, number> }>({
    query: '',
  });
  const operators = useLiveQuery(['operators'], findOperatorsById);
  const groups = useLiveQuery(
    ['tours', 'commitments', 'operators', 'reviews'],
    useCallback(
      async (reader: Reader) =>
        search.query.trim() === ''
          ? null
          : searchEntries(reader, search.query, today, search.limits),
      [search, today],
    ),
  );

  return (
    <Page
      title="Search"
      headerContent={
        <SearchBox label="Search" autoFocus onChange={(query) => setSearch({ query })} />
      }
    >
      <ScrollColumn>
        {!groups && (
          <EmptyCard
            icon="magnify"
            message="Find any entry"
            hint="Type words from a tour, commitment, operator or review."
          />
        )}
        {groups?.length === 0 && (
          <EmptyCard
            icon="magnify-close"
            message="Nothing found"
            hint="Try fewer or shorter words."
          />
        )}
        {groups?.map(({ title, table, records, hasMore }) => (
          <Section key={title} label={title}>
            {records.map((record) => (
              <RecordRow
                key={record.id}
                table={table}
                record={record}
                detail={isTour(record) ? operators?.get(record.operatorId)?.name : undefined}
                onPress={() => openRecord(table, record.id)}
              />
            ))}
            {hasMore && (
              <ActionButton
                label="Show more"
                variant="text"
                onPress={() =>
                  setSearch({
                    ...search,
                    limits: { ...search.limits, [title]: records.length + MORE_RESULT_COUNT },
                  })
                }
              />
            )}
          </Section>
        ))}
      </ScrollColumn>
    </Page>
  );
}
