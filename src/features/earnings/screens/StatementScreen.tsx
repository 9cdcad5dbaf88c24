import { getDayPart, getMonthRange, shiftMonths, type DayRange } from '@guidetally/domain/calendar';
import { buildStatement } from '@guidetally/domain/earnings/statement';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { findRangeError, RangeSection } from '../../../shared/components/form/RangeSection';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { LongSection } from '../../../shared/components/layout/LongSection';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section, SectionBlock } from '../../../shared/components/layout/Section';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { ListRow } from '../../../shared/components/ListRow';
import type { Reader } from '../../../shared/database/database';
import { findToursInRange } from '../../../shared/database/entry.repository';
import { describePayFormula, formatCount, joinDetails } from '../../../shared/format/phrases';
import { useAction } from '../../../shared/hooks/useAction';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useToday } from '../../../shared/hooks/useNow';
import { useFormatter, usePorts, useSettings } from '../../../shared/hooks/useServices';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { FigureStrip } from '../components/FigureStrip';
import { useOperatorDebt } from '../hooks/useOperatorDebt';
import type { OperatorDebt } from '../services/earnings.repository';
import { renderStatementHtml } from '../services/statementHtml';

interface StatementBuilderProps {
  operatorId: string;
  operatorName: string;
  debt: OperatorDebt | null;
}

function StatementBuilder({ operatorId, operatorName, debt }: StatementBuilderProps) {
  const navigation = useAppNavigation();
  const format = useFormatter();
  const settings = useSettings();
  const { documents } = usePorts();
  const { runAction, isRunning } = useAction('Couldn’t create the statement. Try again.');
  const today = useToday();

  const owedRange = debt && { from: getMonthRange(getDayPart(debt.oldestStart)).from, to: today };
  const presets = {
    ...(owedRange && { 'All owed': owedRange }),
    'This month': getMonthRange(today),
    'Last month': getMonthRange(shiftMonths(today, -1)),
  };
  const [range, setRange] = useState<DayRange>(owedRange ?? presets['This month']);
  const error = findRangeError(range);

  const findStatement = useCallback(
    async (reader: Reader) =>
      buildStatement(
        error
          ? []
          : (await findToursInRange(reader, range)).filter(
              (tour) => tour.operatorId === operatorId,
            ),
      ),
    [operatorId, range, error],
  );
  const statement = useLiveQuery(['tours'], findStatement);
  if (!statement) return null;

  const { lines, totals } = statement;
  const sharePage = () =>
    documents.sharePage(
      renderStatementHtml(format, { ...settings, statement, operatorName, range, issuedOn: today }),
      `statement-${range.from}-to-${range.to}.pdf`,
    );

  return (
    <>
      <ScrollColumn>
        <RangeSection range={range} onChange={setRange} presets={presets} error={error} />
        <Section label={`To ${operatorName}`}>
          <SectionBlock>
            <AppText isMuted>
              <AppText variant="figureLarge">{format.formatAmount(totals.balance)}</AppText> balance
              for {formatCount(lines.length, 'tour')}
            </AppText>
            <FigureStrip
              isSmall
              figures={[
                { label: 'Pay', amount: totals.pay },
                { label: 'Expenses', amount: totals.expenses },
                { label: 'Collected', amount: totals.collected },
              ]}
            />
          </SectionBlock>
          <ListRow
            icon="bank-outline"
            title={settings.guideName || 'Add your name and payment details'}
            subtitle={settings.paymentDetails}
            onPress={() => navigation.navigate('StatementDetails')}
          />
        </Section>
        <LongSection
          label="Balance by tour"
          items={lines}
          initialCount={15}
          renderRow={({ tour, balance }) => (
            <SectionBlock key={tour.id}>
              <WrapRow isSpread>
                <AppText variant="cardTitle">{tour.title}</AppText>
                <AppText variant="figureSmall">{format.formatAmount(balance)}</AppText>
              </WrapRow>
              <AppText isMuted>
                {joinDetails(format.formatDay(tour.date), describePayFormula(format, tour))}
              </AppText>
            </SectionBlock>
          )}
        />
      </ScrollColumn>
      {lines.length > 0 && (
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
