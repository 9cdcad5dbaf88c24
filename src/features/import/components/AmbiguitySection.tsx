import { ChoicePills } from '../../../shared/components/ChoicePills';
import { FieldRow } from '../../../shared/components/form/FieldRow';
import { Section } from '../../../shared/components/layout/Section';
import type { Ambiguity } from '../services/importTypes';
import type { OptionProps } from './optionProps';

const DATE_ORDER_CHOICES = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

const GROUPING_CHOICES = [
  { value: true, label: 'Thousands' },
  { value: false, label: 'Decimals' },
];

interface AmbiguitySectionProps extends OptionProps {
  ambiguities: Ambiguity[];
}

/** Asks what the file itself leaves open. */
export function AmbiguitySection({ ambiguities, options, onChange }: AmbiguitySectionProps) {
  if (ambiguities.length === 0) return null;
  return (
    <Section label="The file leaves this open">
      {ambiguities.map(({ kind, example }) =>
        kind === 'dateOrder' ? (
          <FieldRow
            key={kind}
            icon="calendar-question"
            label={`Does ${example} start with the day or the month?`}
          >
            <ChoicePills
              label="Date order"
              choices={DATE_ORDER_CHOICES}
              selected={options.dateOrder}
              onSelect={(dateOrder) => onChange({ dateOrder })}
            />
          </FieldRow>
        ) : (
          <FieldRow
            key={kind}
            icon="cash"
            label={`Does the separator in ${example} mark thousands or decimals?`}
          >
            <ChoicePills
              label="Separator"
              choices={GROUPING_CHOICES}
              selected={options.isGroupedAmount}
              onSelect={(isGroupedAmount) => onChange({ isGroupedAmount })}
            />
          </FieldRow>
        ),
      )}
    </Section>
  );
}
