import type { Statement } from '@guidetally/domain/earnings/statement';
import { AppText } from '../../../shared/components/AppText';
import { LongSection } from '../../../shared/components/layout/LongSection';
import { Section, SectionBlock } from '../../../shared/components/layout/Section';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { ListRow } from '../../../shared/components/ListRow';
import { describePayFormula, formatCount, joinDetails } from '../../../shared/format/phrases';
import { useFormatter, useSettings } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { FigureStrip } from './FigureStrip';

interface StatementPreviewProps {
  statement: Statement;
  operatorName: string;
}

export function StatementPreview({
  statement: { lines, totals },
  operatorName,
}: StatementPreviewProps) {
  const navigation = useAppNavigation();
  const format = useFormatter();
  const settings = useSettings();
  return (
    <>
      <Section label={`To ${operatorName}`}>
        <SectionBlock>
          <WrapRow>
            <AppText variant="figureLarge">{format.formatAmount(totals.balance)}</AppText>
            <AppText isMuted>balance for {formatCount(lines.length, 'tour')}</AppText>
          </WrapRow>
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
    </>
  );
}
