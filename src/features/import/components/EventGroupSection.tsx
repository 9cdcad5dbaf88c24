import { SelectRow, type SelectOption } from '../../../shared/components/form/SelectRow';
import { LongSection } from '../../../shared/components/layout/LongSection';
import { Section } from '../../../shared/components/layout/Section';
import { findTemplates } from '../../../shared/database/template.repository';
import { COMMITMENT_TYPE_DISPLAY, listChoices } from '../../../shared/design/enumDisplay';
import { TemplateSelect } from '../../../shared/entries/TemplateSelect';
import { formatCount, joinDetails } from '../../../shared/format/phrases';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { EventGroup } from '../services/calendar/eventGroups';
import { findTemplateByTitle } from '../services/calendar/readCalendar';
import type { GroupChoice } from '../services/importTypes';
import type { OptionProps } from './optionProps';

const GROUP_OPTIONS: SelectOption<GroupChoice>[] = [
  { value: 'tour', title: 'Tour' },
  ...listChoices(COMMITMENT_TYPE_DISPLAY).map(({ value, label }) => ({
    value,
    title: `Commitment: ${label.toLowerCase()}`,
  })),
  { value: 'skip', title: 'Leave out' },
];

interface EventGroupSectionProps extends OptionProps {
  groups: EventGroup[];
}

/** Chooses a template for a calendar's tours, and what the events of each title become. */
export function EventGroupSection({ groups, options, onChange }: EventGroupSectionProps) {
  const templates = useLiveQuery(['templates'], findTemplates) ?? [];

  function renderGroup({ key, title, defaultChoice, occurrences }: EventGroup) {
    const choice = options.groupChoices[key] ?? defaultChoice;
    return (
      <SelectRow
        key={key}
        label={joinDetails(title, formatCount(occurrences.length, 'event'))}
        icon="calendar-outline"
        placeholder=""
        hint={
          choice === 'tour' && findTemplateByTitle(templates, title)
            ? 'Uses your template of this name.'
            : undefined
        }
        options={GROUP_OPTIONS}
        value={choice}
        onSelect={(newChoice) =>
          onChange({ groupChoices: { ...options.groupChoices, [key]: newChoice } })
        }
      />
    );
  }

  return (
    <>
      {templates.length > 0 && (
        <Section>
          <TemplateSelect
            value={options.templateId}
            hint="For tours whose title matches no template."
            onSelect={(template) => onChange({ templateId: template?.id ?? null })}
          />
        </Section>
      )}
      <LongSection
        label="Events by title"
        items={groups}
        renderRow={renderGroup}
        initialCount={8}
      />
    </>
  );
}
