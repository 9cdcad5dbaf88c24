import { v5 as createNameBasedUuid } from 'uuid';

/** Part of every imported id. Changing it would make earlier imports count as new. */
const IMPORT_NAMESPACE = '6d1f0c52-7b0e-4c3a-9a55-3e8f2b9d41c7';

/** Returns the id that `parts` always produce. */
export function deriveId(...parts: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), IMPORT_NAMESPACE);
}
