import { LIMITS } from '@guidetally/domain/limits';
import { UserFacingError } from '../../../shared/format/describeFailure';

/** Refuses the whole file, unlike an error in one row. */
export class EntryLimitError extends UserFacingError {}

export function assertEntryLimit(entryCount: number): void {
  if (entryCount > LIMITS.importEntryCount) {
    throw new EntryLimitError(
      'This file holds more than 50,000 entries, counting repeats. Split it, and import the parts.',
    );
  }
}
