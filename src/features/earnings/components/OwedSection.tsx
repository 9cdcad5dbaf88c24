import { sumBy } from '@guidetally/domain/collections';
import type { Operator } from '@guidetally/domain/records/types';
import { AppText } from '../../../shared/components/AppText';
import { Section, SectionBlock } from '../../../shared/components/layout/Section';
import { formatCount, getOperatorName } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';
import type { OperatorDebt } from '../services/earnings.repository';
import { DebtAges } from './DebtAges';
import { OperatorRow } from './OperatorRow';

interface OwedSectionProps {
  debts: OperatorDebt[];
  operators: ReadonlyMap<string, Operator>;
}

/** What is owed for tours already given, over all years. */
export function OwedSection({ debts, operators }: OwedSectionProps) {
  const { formatAmount } = useFormatter();
  const tourCount = sumBy(debts, (debt) => debt.tourCount);
  return (
    <Section label="Owed now" testID="owed-now">
      <SectionBlock>
        <AppText variant="figureLarge">{formatAmount(sumBy(debts, (debt) => debt.total))}</AppText>
        <AppText isMuted>
          {tourCount === 0
            ? 'No one owes you anything.'
            : `For ${formatCount(tourCount, 'tour')} already given, expenses included.`}
        </AppText>
      </SectionBlock>
      {debts.map((debt) => (
        <OperatorRow
          key={debt.operatorId}
          operatorId={debt.operatorId}
          name={getOperatorName(operators.get(debt.operatorId))}
          figure={formatAmount(debt.total)}
        >
          <DebtAges debt={debt} />
        </OperatorRow>
      ))}
    </Section>
  );
}
