import { clampToSupportedDays, getYear, shiftMonths, type Day } from '@guidetally/domain/calendar';
import { useFormatter } from '../../hooks/useServices';
import { WrapRow } from '../layout/WrapRow';
import { PeriodStepper } from '../PeriodStepper';

interface MonthSelectorProps {
  /** Any day of the selected month. */
  month: Day;
  onChange: (month: Day) => void;
}

export function MonthSelector({ month, onChange }: MonthSelectorProps) {
  const { formatDay } = useFormatter();
  const moveByMonths = (monthCount: number) =>
    onChange(clampToSupportedDays(shiftMonths(month, monthCount)));
  return (
    <WrapRow>
      <PeriodStepper unit="month" onStep={moveByMonths}>
        {formatDay(month, 'month')}
      </PeriodStepper>
      <PeriodStepper unit="year" onStep={(direction) => moveByMonths(direction * 12)}>
        {String(getYear(month))}
      </PeriodStepper>
    </WrapRow>
  );
}
