import { AddButton } from '../../../shared/components/AddButton';
import { ContactLinks } from '../../../shared/components/ContactLinks';
import { EmptyCard } from '../../../shared/components/EmptyCard';
import { CardList } from '../../../shared/components/layout/CardList';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { RecordRow } from '../../../shared/components/RecordRow';
import { findOperators } from '../../../shared/database/operator.repository';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { ScreenProps } from '../../../shared/navigation/routes';

export function OperatorsScreen({ navigation }: ScreenProps<'Operators'>) {
  const operators = useLiveQuery(['operators'], findOperators);
  const openNewOperator = () => navigation.navigate('OperatorEditor');
  return (
    <Page title="Operators">
      <CardList
        hasAddButton
        items={operators}
        getKey={({ id }) => id}
        renderCard={(operator) => (
          <Panel isFlush>
            <RecordRow
              table="operators"
              record={operator}
              detail={operator.contactNote}
              onPress={() => navigation.navigate('OperatorEditor', { id: operator.id })}
            />
            <ContactLinks texts={[operator.contactNote]} />
          </Panel>
        )}
        empty={
          <EmptyCard
            icon="office-building-outline"
            message="No operators yet"
            hint="Operators are the agencies and companies that book and pay you."
            action={{ label: 'Create an operator', onPress: openNewOperator }}
          />
        }
      />
      <AddButton label="New operator" onPress={openNewOperator} />
    </Page>
  );
}
