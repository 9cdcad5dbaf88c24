import { EmptyCard } from '../../../shared/components/EmptyCard';
import { CardList } from '../../../shared/components/layout/CardList';
import { Panel } from '../../../shared/components/layout/Panel';
import { RecordRow } from '../../../shared/components/RecordRow';
import type { Reader } from '../../../shared/database/database';
import { findOperatorsById } from '../../../shared/database/operator.repository';
import { findTemplatesByUse } from '../../../shared/database/template.repository';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useAppNavigation } from '../../../shared/navigation/routes';

interface TemplateListProps {
  onPress: (templateId: string) => void;
}

const findListData = (reader: Reader) =>
  Promise.all([findTemplatesByUse(reader), findOperatorsById(reader)]);

/** The templates with their swatches, most used first. */
export function TemplateList({ onPress }: TemplateListProps) {
  const navigation = useAppNavigation();
  const [templates, operators] = useLiveQuery(['templates', 'operators'], findListData) ?? [];
  return (
    <CardList
      hasAddButton
      items={templates}
      getKey={({ id }) => id}
      renderCard={(template) => (
        <Panel isFlush>
          <RecordRow
            table="templates"
            record={template}
            detail={operators?.get(template.operatorId ?? '')?.name}
            onPress={() => onPress(template.id)}
          />
        </Panel>
      )}
      empty={
        <EmptyCard
          icon="content-copy"
          message="No templates yet"
          hint="Describe a tour that you often give once, then add it to any day in a few taps."
          action={{
            label: 'Create a template',
            onPress: () => navigation.navigate('TemplateEditor'),
          }}
        />
      }
    />
  );
}
