import { useCallback } from 'react';
import { RecordLoader, type EditedRecord } from '../../../shared/components/form/RecordLoader';
import type { Reader } from '../../../shared/database/database';
import { useInitialDay } from '../../../shared/hooks/useInitialDay';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { RouteParams, ScreenProps } from '../../../shared/navigation/routes';
import { TourEditor } from '../components/TourEditor';
import { loadTourDraft } from '../services/tourDraft.service';

interface DraftLoaderProps {
  record: EditedRecord<'tours'>;
  params: NonNullable<RouteParams['TourEditor']>;
}

function DraftLoader({ record, params }: DraftLoaderProps) {
  const { stored } = record;
  const { time, templateId, duplicateOf } = params;
  const day = useInitialDay(params.day);
  const draft = useLiveQuery(
    [],
    useCallback(
      (reader: Reader) => loadTourDraft(reader, { stored, day, time, templateId, duplicateOf }),
      [stored, day, time, templateId, duplicateOf],
    ),
  );
  return draft && <TourEditor record={record} draft={draft} />;
}

export function TourEditorScreen({ route: { params = {} } }: ScreenProps<'TourEditor'>) {
  return (
    <RecordLoader table="tours" id={params.id}>
      {(record) => <DraftLoader record={record} params={params} />}
    </RecordLoader>
  );
}
