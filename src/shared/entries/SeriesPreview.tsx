import {
  getEntryDays,
  getEntryTitle,
  isTourTiming,
  type EntryTiming,
} from '@guidetally/domain/agenda/entries';
import { expandRepeatRule, type RepeatRule } from '@guidetally/domain/agenda/series';
import type { Cents } from '@guidetally/domain/money';
import { AppText } from '../components/AppText';
import { Callout } from '../components/Callout';
import { CheckRow } from '../components/form/CheckRow';
import { SectionBlock } from '../components/layout/Section';
import { formatCount, joinDetails, listFirstItems, listOverlapNames } from '../format/phrases';
import { useFormatter } from '../hooks/useServices';
import { selectKeptOccurrences } from './series.service';
import { useOccurrences } from './useOccurrences';

const MAX_LISTED_CLASHES = 8;

interface SeriesPreviewProps {
  timing: EntryTiming;
  rule: RepeatRule;
  payPerEntry: Cents | undefined;
  onSkipChange: (skipsClashes: boolean) => void;
}

/** The count, total pay and clashes of the series that Save would create. */
export function SeriesPreview({ timing, rule, payPerEntry, onSkipChange }: SeriesPreviewProps) {
  const { formatAmount, formatDay } = useFormatter();
  const expansion = expandRepeatRule(getEntryDays(timing).from, rule);
  const occurrences = useOccurrences(timing, 'days' in expansion ? expansion.days : []);
  if ('error' in expansion)
    return (
      <SectionBlock>
        <Callout tone="info" message={expansion.error} />
      </SectionBlock>
    );

  const count = selectKeptOccurrences(occurrences, rule).length;
  const clashes = occurrences
    .filter(({ overlaps }) => overlaps.length > 0)
    .map(
      ({ fields, overlaps }) =>
        `${formatDay(getEntryDays(fields).from, 'dayMonth')} (${listOverlapNames(overlaps.map(getEntryTitle), 1)})`,
    );

  return (
    <>
      <SectionBlock>
        <AppText variant="figureSmall" aria-live="polite">
          {joinDetails(
            formatCount(count, isTourTiming(timing) ? 'tour' : 'commitment'),
            payPerEntry !== undefined && `${formatAmount(payPerEntry * count)} in all`,
          )}
        </AppText>
        {clashes.length === 0 ? (
          <AppText isMuted>No clashes</AppText>
        ) : (
          <Callout
            tone={rule.skipsClashes ? 'neutral' : 'error'}
            message={`${formatCount(clashes.length, 'clash', 'clashes')}: ${listFirstItems(clashes, MAX_LISTED_CLASHES)}`}
          />
        )}
      </SectionBlock>
      {clashes.length > 0 && (
        <CheckRow
          label="Skip dates that clash"
          isChecked={rule.skipsClashes}
          onChange={onSkipChange}
        />
      )}
    </>
  );
}
