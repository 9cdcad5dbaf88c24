import { getTourStart } from '@guidetally/domain/agenda/entries';
import { toggleItem } from '@guidetally/domain/collections';
import { allocatePayment, isScheduledTour } from '@guidetally/domain/earnings/payments';
import type { Cents } from '@guidetally/domain/money';
import { getDebt } from '@guidetally/domain/pay';
import type { Tour } from '@guidetally/domain/records/types';
import { AppText } from '../../../shared/components/AppText';
import { CheckRow } from '../../../shared/components/form/CheckRow';
import { LongSection } from '../../../shared/components/layout/LongSection';
import { useColors } from '../../../shared/design/theme';
import { joinDetails } from '../../../shared/format/phrases';
import { useNow } from '../../../shared/hooks/useNow';
import { useFormatter } from '../../../shared/hooks/useServices';

interface AllocationSectionProps {
  tours: Tour[];
  tickedIds: string[];
  amount: Cents;
  onChange: (tickedIds: string[]) => void;
}

export function selectTickedTours(tours: Tour[], tickedIds: string[]): Tour[] {
  const ticked = new Set(tickedIds);
  return tours.filter(({ id }) => ticked.has(id));
}

/** Previews how a payment spreads over the ticked tours. */
export function AllocationSection({ tours, tickedIds, amount, onChange }: AllocationSectionProps) {
  const { tones } = useColors();
  const { formatAmount, formatWallClock } = useFormatter();
  const now = useNow();
  const { shares } = allocatePayment(selectTickedTours(tours, tickedIds), amount);

  function renderTour(tour: Tour) {
    const share = shares.get(tour.id) ?? 0;
    const remainder = getDebt(tour) - share;
    return (
      <CheckRow
        key={tour.id}
        label={tour.title}
        isChecked={tickedIds.includes(tour.id)}
        onChange={() => onChange(toggleItem(tickedIds, tour.id))}
      >
        <AppText isMuted>
          {joinDetails(
            formatWallClock(getTourStart(tour)),
            isScheduledTour(tour, now) && 'scheduled',
          )}
        </AppText>
        <AppText variant="strong" color={tones[remainder === 0 ? 'success' : 'warning'].ink}>
          {joinDetails(
            share > 0 && `Gets ${formatAmount(share)}`,
            remainder === 0 ? 'settled' : `${formatAmount(remainder)} left`,
          )}
        </AppText>
      </CheckRow>
    );
  }

  return (
    <LongSection
      label="Spread over these tours, oldest first"
      items={tours}
      renderRow={renderTour}
      initialCount={30}
    />
  );
}
