import { groupBy } from '@guidetally/domain/collections';
import { LIMITS } from '@guidetally/domain/limits';
import { COMMITMENT_TYPES } from '@guidetally/domain/records/schemas';
import { normalizeName } from '@guidetally/domain/text';
import type { GroupChoice } from '../importTypes';
import type { EventOccurrence } from './expandEvents';
import type { CalendarEvent } from './parseEvent';

/** Occurrences with one title, which the guide decides about together. */
export interface EventGroup {
  key: string;
  title: string;
  defaultChoice: GroupChoice;
  occurrences: EventOccurrence[];
}

function proposeChoice({ start, durationMin, category, title }: CalendarEvent): GroupChoice {
  const statedType = COMMITMENT_TYPES.find((type) => type === category);
  if (statedType) return statedType;
  if (!start.isDate && durationMin <= LIMITS.maxDurationMin) return 'tour';
  if (/\b(rest|off|holidays?|vacation|ferie|riposo|repos|vacaciones)\b|urlaub|ferien/i.test(title))
    return 'rest';
  return /\b(travel|flight|train)\b/i.test(title) ? 'travel' : 'personal';
}

/** Groups occurrences by title and by what they would become, largest group first. */
export function groupOccurrences(occurrences: EventOccurrence[]): EventGroup[] {
  const groups = groupBy(
    occurrences,
    ({ event }) => `${proposeChoice(event)} ${normalizeName(event.title)}`,
  );
  return [...groups]
    .flatMap(([key, members]) =>
      members[0]
        ? {
            key,
            title: members[0].event.title,
            defaultChoice: proposeChoice(members[0].event),
            occurrences: members,
          }
        : [],
    )
    .sort((left, right) => right.occurrences.length - left.occurrences.length);
}
