import { getDayPart, getMonthRange, shiftMonths, type DayRange } from '@guidetally/domain/calendar';
import { isScheduledTour } from '@guidetally/domain/earnings/payments';
import { buildStatement } from '@guidetally/domain/earnings/statement';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { CheckRow } from '../../../shared/components/form/CheckRow';
import { findRangeError, RangeSection } from '../../../shared/components/form/RangeSection';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section } from '../../../shared/components/layout/Section';
import type { Reader } from '../../../shared/database/database';
import { findToursInRange } from '../../../shared/database/entry.repository';
import { formatCount } from '../../../shared/format/phrases';
import { useAction } from '../../../shared/hooks/useAction';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useNow } from '../../../shared/hooks/useNow';
import { useFormatter, usePorts, useSettings } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { StatementPreview } from '../components/StatementPreview';
import { useOperatorDebt } from '../hooks/useOperatorDebt';
import type { OperatorDebt } from '../services/earnings.repository';
import { renderStatementHtml } from '../services/statementHtml';

interface StatementBuilderProps {
  operatorId: string;
  operatorName: string;
  debt: OperatorDebt | null;
}

function StatementBuilder({ operatorId, operatorName, debt }: StatementBuilderProps) {
  const format = useFormatter();
  const settings = useSettings();
  const { documents } = usePorts();
  const { runAction, isRunning } = useAction('Couldn’t create the statement. Try again.');
  const now = useNow();
  const today = getDayPart(now);
  const [includesScheduled, setIncludesScheduled] = useState(false);

  const owedRange = debt && { from: getMonthRange(getDayPart(debt.oldestStart)).from, to: today };
  const presets = {
    ...(owedRange && { 'All owed': owedRange }),
    'This month': getMonthRange(today),
    'Last month': getMonthRange(shiftMonths(today, -1)),
  };
  const [range, setRange] = useState<DayRange>(owedRange ?? presets['This month']);
  const error = findRangeError(range);

  const findTours = useCallback(
    async (reader: Reader) => (error ? [] : findToursInRange(reader, range, operatorId)),
    [operatorId, range, error],
  );
  const tours = useLiveQuery(['tours'], findTours);
  if (!tours) return null;

  const fullStatement = buildStatement(tours);
  const givenStatement = buildStatement(tours.filter((tour) => !isScheduledTour(tour, now)));
  const scheduledCount = fullStatement.lines.length - givenStatement.lines.length;
  const statement = includesScheduled ? fullStatement : givenStatement;
  const sharePage = () =>
    documents.sharePage(
      renderStatementHtml(format, { ...settings, statement, operatorName, range, issuedOn: today }),
      `statement-${range.from}-to-${range.to}.pdf`,
    );

  return (
    <>
      <ScrollColumn>
        <RangeSection range={range} onChange={setRange} presets={presets} error={error} />
        {scheduledCount > 0 && (
          <Section>
            <CheckRow
              label={`Include ${formatCount(scheduledCount, 'scheduled tour')}`}
              isChecked={includesScheduled}
              onChange={setIncludesScheduled}
            />
          </Section>
        )}
        <StatementPreview statement={statement} operatorName={operatorName} />
      </ScrollColumn>
      {statement.lines.length > 0 && (
        <BottomBar
          label={Platform.OS === 'web' ? 'Print' : 'Share PDF'}
          icon="file-document-outline"
          isBusy={isRunning}
          onPress={() => runAction(sharePage)}
        />
      )}
    </>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const summary = useOperatorDebt(route.params.operatorId);
  return (
    <Page title="Statement">{summary && <StatementBuilder {...route.params} {...summary} />}</Page>
  );
}
