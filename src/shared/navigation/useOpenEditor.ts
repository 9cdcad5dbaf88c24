import type { Entry } from '@guidetally/domain/agenda/entries';
import { isTour, type TableName } from '@guidetally/domain/records/types';
import { CommonActions } from '@react-navigation/native';
import { useAppNavigation, type RouteParams } from './routes';

const EDITOR_ROUTES: Record<TableName, keyof RouteParams> = {
  tours: 'TourEditor',
  commitments: 'CommitmentEditor',
  operators: 'OperatorEditor',
  templates: 'TemplateEditor',
  reviews: 'ReviewEditor',
  photos: 'PhotoEditor',
  settings: 'StatementDetails',
};

export function useOpenEditor() {
  const navigation = useAppNavigation();
  const openRecord = (table: TableName, id: string) =>
    navigation.dispatch(CommonActions.navigate(EDITOR_ROUTES[table], { id }));
  const openEntry = (entry: Entry) => openRecord(isTour(entry) ? 'tours' : 'commitments', entry.id);
  return { openRecord, openEntry };
}
