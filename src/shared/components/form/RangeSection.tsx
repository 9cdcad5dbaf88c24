import { countDaysBetween, isSupportedDay, type DayRange } from '@guidetally/domain/calendar';
import { Callout } from '../Callout';
import { ChoicePills } from '../ChoicePills';
import { Section, SectionBlock } from '../layout/Section';
import { DateTimeRow } from './DateTimeField';
import { FieldPair } from './FieldPair';

interface RangeSectionProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
  /** Ranges to offer as pills, by label. */
  presets: Record<string, DayRange>;
  error: string | undefined;
}

export function findRangeError({ from, to }: DayRange, maxDayCount = Infinity): string | undefined {
  if (!isSupportedDay(from) || !isSupportedDay(to)) return 'Enter both dates.';
  if (to < from) return 'The last day can’t be before the first.';
  return countDaysBetween(from, to) >= maxDayCount
    ? `Choose at most ${maxDayCount} days.`
    : undefined;
}

/** Picks a range of days, from presets or by its two ends. */
export function RangeSection({ range, onChange, presets, error }: RangeSectionProps) {
  const labels = Object.keys(presets);
  const selectedLabel = labels.find(
    (label) => presets[label]?.from === range.from && presets[label].to === range.to,
  );
  return (
    <>
      <Section>
        <SectionBlock>
          <ChoicePills
            label="Period"
            choices={labels.map((label) => ({ value: label, label }))}
            selected={selectedLabel}
            onSelect={(label) => onChange(presets[label] ?? range)}
          />
        </SectionBlock>
        <FieldPair>
          <DateTimeRow
            mode="date"
            label="First day"
            value={range.from}
            onChange={(from) => onChange({ ...range, from })}
          />
          <DateTimeRow
            mode="date"
            label="Last day"
            value={range.to}
            onChange={(to) => onChange({ ...range, to })}
          />
        </FieldPair>
      </Section>
      {error !== undefined && <Callout tone="error" message={error} />}
    </>
  );
}
