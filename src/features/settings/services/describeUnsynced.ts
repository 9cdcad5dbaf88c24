import type { Reader } from '../../../shared/database/database';
import { formatCount } from '../../../shared/format/phrases';
import { countUnsynced } from '../../../shared/session/account';

/** Says what only this device has, "2 changes and 1 photo upload", or returns empty text. */
export async function describeUnsynced(reader: Reader): Promise<string> {
  const { changeCount, photoCount } = await countUnsynced(reader);
  return [
    changeCount > 0 && formatCount(changeCount, 'change'),
    photoCount > 0 && formatCount(photoCount, 'photo upload'),
  ]
    .filter(Boolean)
    .join(' and ');
}
