import { getDebt, getUnpaidExpenses } from '@guidetally/domain/pay';
import type { Tour } from '@guidetally/domain/records/types';
import { ActionButton } from '../../../shared/components/ActionButton';
import { AppText } from '../../../shared/components/AppText';
import { Panel } from '../../../shared/components/layout/Panel';
import { RowFooter } from '../../../shared/components/layout/RowFooter';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { RecordRow } from '../../../shared/components/RecordRow';
import { TourStatusPills } from '../../../shared/components/TourStatusPills';
import { joinDetails } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';

interface UnpaidTourCardProps {
  tour: Tour;
  onOpen: () => void;
  onMarkPaid: () => void;
}

export function UnpaidTourCard({ tour, onOpen, onMarkPaid }: UnpaidTourCardProps) {
  const { formatAmount } = useFormatter();
  const unpaidExpenses = getUnpaidExpenses(tour);
  const detail = joinDetails(
    tour.amountCollected > 0 &&
      `${formatAmount(tour.amountCollected)} of ${formatAmount(tour.payAmount)} collected`,
    unpaidExpenses > 0 && `${formatAmount(unpaidExpenses)} expenses`,
  );
  return (
    <Panel isFlush>
      <RecordRow table="tours" record={tour} detail={detail} onPress={onOpen} />
      <RowFooter>
        <WrapRow>
          <AppText variant="figureSmall">{formatAmount(getDebt(tour))}</AppText>
          <TourStatusPills tour={tour} />
        </WrapRow>
        <ActionButton label="Mark paid" variant="outlined" onPress={onMarkPaid} />
      </RowFooter>
    </Panel>
  );
}
