import { idSchema } from './records/fieldSchemas';

const UID_SUFFIX = '@guidetally';

/** Returns the iCalendar UID under which an entry is exported. */
export function toCalendarUid(entryId: string): string {
  return entryId + UID_SUFFIX;
}

/** Returns the entry's id if `uid` came from `toCalendarUid`. */
export function fromCalendarUid(uid: string): string | undefined {
  return uid.endsWith(UID_SUFFIX)
    ? idSchema.safeParse(uid.slice(0, -UID_SUFFIX.length)).data
    : undefined;
}
