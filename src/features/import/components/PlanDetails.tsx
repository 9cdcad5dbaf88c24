import { calculatePay } from '@guidetally/domain/pay';
import { LongSection } from '../../../shared/components/layout/LongSection';
import { ListRow } from '../../../shared/components/ListRow';
import { findOperatorsById } from '../../../shared/database/operator.repository';
import { describeEntryTime, joinDetails } from '../../../shared/format/phrases';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useFormatter } from '../../../shared/hooks/useServices';
import type { ImportPlan } from '../services/importPlan';
import type { Candidate } from '../services/importTypes';

const INITIAL_ROW_COUNT = 5;

interface PlanDetailsProps {
  plan: ImportPlan;
  /** What the file's positions are called: "Row" or "Line". */
  rowNoun: string;
}

/** Lists what will be added, what is there already and what can't be read. */
export function PlanDetails({ plan, rowNoun }: PlanDetailsProps) {
  const format = useFormatter();
  const operators = useLiveQuery(['operators'], findOperatorsById);

  function describeKind({ table, fields }: Candidate) {
    if (table === 'commitments') return 'commitment';
    const operator = plan.newOperators.get(fields.operatorId) ?? operators?.get(fields.operatorId);
    return joinDetails(
      operator?.name,
      format.formatAmount(calculatePay(fields)),
      fields.bookingStatus !== 'confirmed' && fields.bookingStatus,
    );
  }

  function renderCandidate(candidate: Candidate) {
    const { id, fields, rowNumber } = candidate;
    return (
      <ListRow
        key={id}
        title={fields.title}
        subtitle={`${describeEntryTime(format, fields)}\n${joinDetails(`${rowNoun} ${rowNumber}`, describeKind(candidate))}`}
      />
    );
  }

  return (
    <>
      <LongSection
        label={`Can’t be read, or skipped (${plan.problems.length})`}
        items={plan.problems}
        initialCount={INITIAL_ROW_COUNT}
        renderRow={({ rowNumber, reason }, index) => (
          <ListRow key={index} title={`${rowNoun} ${rowNumber}`} subtitle={reason} isDanger />
        )}
      />
      <LongSection
        label={`Will be added (${plan.candidates.length})`}
        items={plan.candidates}
        renderRow={renderCandidate}
        initialCount={INITIAL_ROW_COUNT}
      />
      <LongSection
        label={`Already there, or deleted by you (${plan.existing.length})`}
        items={plan.existing}
        renderRow={renderCandidate}
        initialCount={INITIAL_ROW_COUNT}
      />
    </>
  );
}
