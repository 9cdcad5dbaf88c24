import { getEntryDays, type EntryTiming } from '@guidetally/domain/agenda/entries';
import type { RepeatMode, RepeatRule } from '@guidetally/domain/agenda/series';
import { getWeekday, getWeekRange, listDays, shiftDays } from '@guidetally/domain/calendar';
import { toggleItem } from '@guidetally/domain/collections';
import type { Cents } from '@guidetally/domain/money';
import type { FieldValues } from 'react-hook-form';
import { MonthBrowser } from '../components/calendar/MonthBrowser';
import { ChoicePills, type Choice } from '../components/ChoicePills';
import { DateTimeRow } from '../components/form/DateTimeField';
import { FieldRow } from '../components/form/FieldRow';
import { useField, type FieldBinding } from '../components/form/useField';
import { Section } from '../components/layout/Section';
import { useToday } from '../hooks/useNow';
import { useFormatter, useSettings } from '../hooks/useServices';
import { createRepeatRule } from './series.service';
import { SeriesPreview } from './SeriesPreview';

const MODE_CHOICES: Choice<RepeatMode>[] = [
  { value: 'once', label: 'Once' },
  { value: 'weekdays', label: 'Weekly' },
  { value: 'run', label: 'Daily' },
  { value: 'picked', label: 'Pick days' },
];

interface RepeatSectionProps<Values extends FieldValues> extends FieldBinding<Values, RepeatRule> {
  /** Undefined while the form's date or time is invalid. */
  timing: EntryTiming | undefined;
  payPerEntry?: Cents;
}

/** Turns a new entry into a series: on weekdays, over a run of days, or on picked days. */
export function RepeatSection<Values extends FieldValues>({
  timing,
  payPerEntry,
  ...binding
}: RepeatSectionProps<Values>) {
  const { formatDay } = useFormatter();
  const { weekStart } = useSettings();
  const today = useToday();
  const { value: rule, setValue } = useField<Values, RepeatRule>(binding);
  const firstDay = timing ? getEntryDays(timing).from : today;
  const updateRule = (changes: Partial<RepeatRule>) => setValue({ ...rule, ...changes });

  function selectMode(mode: RepeatMode) {
    if (mode === rule.mode) return;
    updateRule({
      mode,
      until: mode === 'run' ? shiftDays(firstDay, 2) : createRepeatRule(firstDay).until,
    });
  }

  const listWeekdayChoices = () =>
    listDays(getWeekRange(today, weekStart)).map((day) => ({
      value: getWeekday(day),
      label: formatDay(day, 'weekdayShort'),
      fullLabel: formatDay(day, 'weekday'),
    }));

  return (
    <Section>
      <FieldRow label="Repeat" icon="repeat">
        <ChoicePills
          label="Repeat"
          choices={MODE_CHOICES}
          selected={rule.mode}
          onSelect={selectMode}
        />
      </FieldRow>
      {rule.mode === 'weekdays' && (
        <FieldRow label="On these days" icon="calendar-week-outline">
          <ChoicePills
            label="Weekdays"
            choices={listWeekdayChoices()}
            selected={rule.weekdays}
            onSelect={(weekday) => updateRule({ weekdays: toggleItem(rule.weekdays, weekday) })}
          />
        </FieldRow>
      )}
      {(rule.mode === 'weekdays' || rule.mode === 'run') && (
        <DateTimeRow
          mode="date"
          label="Until"
          value={rule.until}
          onChange={(until) => updateRule({ until })}
        />
      )}
      {rule.mode === 'picked' && (
        <MonthBrowser
          initialMonth={firstDay}
          selectedDays={rule.pickedDays}
          onPressDay={(day) => updateRule({ pickedDays: toggleItem(rule.pickedDays, day) })}
        />
      )}
      {rule.mode !== 'once' && timing && (
        <SeriesPreview
          timing={timing}
          rule={rule}
          payPerEntry={payPerEntry}
          onSkipChange={(skipsClashes) => updateRule({ skipsClashes })}
        />
      )}
    </Section>
  );
}
