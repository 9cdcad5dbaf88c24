import {
  buildDay,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  type Day,
} from '@guidetally/domain/calendar';
import { useCallback, useState } from 'react';
import { MonthSelector } from '../../../shared/components/calendar/MonthSelector';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section, SectionBlock } from '../../../shared/components/layout/Section';
import type { Reader } from '../../../shared/database/database';
import { findOperatorsById } from '../../../shared/database/operator.repository';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useNow, useToday } from '../../../shared/hooks/useNow';
import { useFormatter } from '../../../shared/hooks/useServices';
import { OwedSection } from '../components/OwedSection';
import { PeriodSection } from '../components/PeriodSection';
import { TentativeSection } from '../components/TentativeSection';
import { YearChart } from '../components/YearChart';
import {
  findOperatorDebts,
  findPastTentativeTours,
  findTourGroups,
} from '../services/earnings.repository';

const MAX_TENTATIVE_PROMPTS = 3;

export function EarningsScreen() {
  const { formatDay } = useFormatter();
  const now = useNow();
  const today = useToday();
  const [pickedMonth, setPickedMonth] = useState<Day | null>(null);
  const requestedMonth = pickedMonth ?? today;
  const requestedYear = getYear(requestedMonth);

  // The result carries its year, so figures never appear under another period's name.
  const findEarnings = useCallback(
    async (reader: Reader) => {
      const [groups, debts, tentativeTours, operators] = await Promise.all([
        findTourGroups(reader, getYearRange(buildDay(requestedYear, 1, 1)), now),
        findOperatorDebts(reader, now),
        findPastTentativeTours(reader, now, MAX_TENTATIVE_PROMPTS),
        findOperatorsById(reader),
      ]);
      return { year: requestedYear, groups, debts, tentativeTours, operators };
    },
    [requestedYear, now],
  );
  const earnings = useLiveQuery(['tours', 'operators'], findEarnings);
  if (!earnings) return <Page title="Earnings" />;

  const { year, groups, debts, tentativeTours, operators } = earnings;
  const month = buildDay(year, getMonth(requestedMonth), 1);
  const monthGroups = groups.filter((group) => group.month === getMonth(month));
  return (
    <Page title="Earnings">
      <ScrollColumn>
        <OwedSection debts={debts} operators={operators} />
        <TentativeSection tours={tentativeTours} />
        <Section>
          <MonthSelector month={requestedMonth} onChange={setPickedMonth} />
          {groups.length > 0 && (
            <SectionBlock>
              <YearChart groups={groups} selectedMonth={month} onSelectMonth={setPickedMonth} />
            </SectionBlock>
          )}
        </Section>
        <PeriodSection
          testID="month-earnings"
          title={formatDay(month, 'monthYear')}
          range={getMonthRange(month)}
          groups={monthGroups}
          operators={operators}
        />
        <PeriodSection
          testID="year-earnings"
          title={String(year)}
          range={getYearRange(month)}
          groups={groups}
          operators={operators}
        />
      </ScrollColumn>
    </Page>
  );
}
