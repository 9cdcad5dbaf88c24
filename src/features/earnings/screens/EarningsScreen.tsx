import {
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

  // The result carries its month, so figures never appear under another period's name.
  const findEarnings = useCallback(
    async (reader: Reader) => {
      const [groups, debts, tentativeTours, operators] = await Promise.all([
        findTourGroups(reader, getYearRange(requestedMonth), now),
        findOperatorDebts(reader, now),
        findPastTentativeTours(reader, now, MAX_TENTATIVE_PROMPTS),
        findOperatorsById(reader),
      ]);
      return { month: requestedMonth, groups, debts, tentativeTours, operators };
    },
    [requestedMonth, now],
  );
  const earnings = useLiveQuery(['tours', 'operators'], findEarnings);
  if (!earnings) return <Page title="Earnings" />;

  const { month, groups, debts, tentativeTours, operators } = earnings;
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
          title={String(getYear(month))}
          range={getYearRange(month)}
          groups={groups}
          operators={operators}
        />
      </ScrollColumn>
    </Page>
  );
}
