import type { DayRange } from '@guidetally/domain/calendar';
import { groupBy } from '@guidetally/domain/collections';
import {
  sumEarnings,
  type EarningsTotals,
  type TourGroup,
} from '@guidetally/domain/earnings/totals';
import type { Operator } from '@guidetally/domain/records/types';
import { AppText } from '../../../shared/components/AppText';
import { Section, SectionBlock } from '../../../shared/components/layout/Section';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { ListRow } from '../../../shared/components/ListRow';
import { RatioBar } from '../../../shared/components/RatioBar';
import { StatusPill } from '../../../shared/components/StatusPill';
import { findToursInRange } from '../../../shared/database/entry.repository';
import {
  formatCount,
  formatMinutes,
  getOperatorName,
  joinDetails,
} from '../../../shared/format/phrases';
import { useAction } from '../../../shared/hooks/useAction';
import { useAccount, useFormatter, usePorts, useSettings } from '../../../shared/hooks/useServices';
import { buildEarningsCsv } from '../services/earningsCsv';
import { FigureStrip } from './FigureStrip';
import { OperatorRow } from './OperatorRow';

interface TotalsProps {
  totals: EarningsTotals;
  isSmall?: boolean;
}

function Totals({ totals, isSmall }: TotalsProps) {
  const { formatAmount } = useFormatter();
  const {
    earned,
    collected,
    outstanding,
    scheduled,
    tips,
    expenses,
    tourCount,
    workedMin,
    payPerHour,
  } = totals;
  return (
    <>
      <FigureStrip
        isSmall={isSmall}
        figures={[
          { label: 'Earned', amount: earned },
          { label: 'Collected', amount: collected },
          { label: 'Outstanding', amount: outstanding },
        ]}
      />
      {!isSmall && <RatioBar label="Share collected" part={collected} whole={earned} />}
      {payPerHour !== null && (
        <AppText isMuted>
          {joinDetails(
            formatCount(tourCount, 'tour'),
            formatMinutes(workedMin),
            `${formatAmount(payPerHour)} per hour`,
          )}
        </AppText>
      )}
      {scheduled + tips + expenses > 0 && (
        <WrapRow>
          {scheduled > 0 && (
            <StatusPill tone="info" label={`Includes ${formatAmount(scheduled)} scheduled`} />
          )}
          {tips > 0 && <StatusPill tone="success" label={`Tips ${formatAmount(tips)}`} />}
          {expenses > 0 && (
            <StatusPill tone="neutral" label={`Expenses ${formatAmount(expenses)}`} />
          )}
        </WrapRow>
      )}
    </>
  );
}

interface PeriodSectionProps {
  title: string;
  range: DayRange;
  groups: TourGroup[];
  operators: ReadonlyMap<string, Operator>;
  testID: string;
}

/** A month's or year's totals, the same for each operator, and its CSV. */
export function PeriodSection({ title, range, groups, operators, testID }: PeriodSectionProps) {
  const { database } = useAccount();
  const { documents, locale } = usePorts();
  const { currency } = useSettings();
  const { runAction } = useAction('Couldn’t export the file. Try again.');
  const operatorRows = [...groupBy(groups, (group) => group.operatorId)]
    .map(([operatorId, operatorGroups]) => ({ operatorId, totals: sumEarnings(operatorGroups) }))
    .sort((left, right) => right.totals.earned - left.totals.earned);

  async function exportCsv() {
    const tours = await database.read((reader) => findToursInRange(reader, range));
    const text = buildEarningsCsv(tours, { operators, currency, locale });
    await documents.shareFile({
      name: `earnings-${range.from}-to-${range.to}.csv`,
      mimeType: 'text/csv',
      text,
    });
  }

  return (
    <Section label={title} testID={testID}>
      <SectionBlock>
        <Totals totals={sumEarnings(groups)} />
      </SectionBlock>
      {operatorRows.map(({ operatorId, totals }) => (
        <OperatorRow
          key={operatorId}
          operatorId={operatorId}
          name={getOperatorName(operators.get(operatorId))}
        >
          <Totals totals={totals} isSmall />
        </OperatorRow>
      ))}
      {groups.length > 0 && (
        <ListRow
          icon="file-delimited-outline"
          title={`Export ${title} as CSV`}
          onPress={() => runAction(exportCsv)}
        />
      )}
    </Section>
  );
}
