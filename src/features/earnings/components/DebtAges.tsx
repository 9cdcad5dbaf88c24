import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { StatusPill } from '../../../shared/components/StatusPill';
import { useFormatter } from '../../../shared/hooks/useServices';
import type { OperatorDebt } from '../services/earnings.repository';

const AGE_DISPLAY = [
  { field: 'over60Days', label: 'Over 60 days', tone: 'error' },
  { field: 'upTo60Days', label: '31–60 days', tone: 'warning' },
  { field: 'upTo30Days', label: 'Up to 30 days', tone: 'neutral' },
] as const;

interface DebtAgesProps {
  debt: OperatorDebt;
}

export function DebtAges({ debt }: DebtAgesProps) {
  const { formatAmount } = useFormatter();
  return (
    <WrapRow>
      {AGE_DISPLAY.filter(({ field }) => debt[field] > 0).map(({ field, label, tone }) => (
        <StatusPill key={field} tone={tone} label={`${label}: ${formatAmount(debt[field])}`} />
      ))}
    </WrapRow>
  );
}
