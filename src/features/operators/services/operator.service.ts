import type { Reader } from '../../../shared/database/database';
import { countRows, selectRecords } from '../../../shared/database/record.repository';
import {
  deleteRecords,
  editRecords,
  type RecordWriter,
} from '../../../shared/database/recordWriter';
import { UserFacingError } from '../../../shared/format/describeFailure';
import { formatCount } from '../../../shared/format/phrases';

/** Throws, with the number of tours, while any tour refers to the operator. */
export async function assertOperatorUnused(reader: Reader, operatorId: string): Promise<void> {
  const tourCount = await countRows(
    reader,
    'tours INDEXED BY tours_by_operator WHERE deleted = 0 AND operatorId = ?',
    [operatorId],
  );
  if (tourCount > 0) {
    throw new UserFacingError(
      `Can’t delete this operator: ${formatCount(tourCount, 'tour refers', 'tours refer')} to it.`,
    );
  }
}

/** Deletes an unused operator, and clears it from the templates that default to it. */
export async function deleteOperator(writer: RecordWriter, operatorId: string): Promise<void> {
  await assertOperatorUnused(writer, operatorId);
  await deleteRecords(writer, 'operators', [operatorId]);
  const templates = await selectRecords(
    writer,
    'templates',
    'WHERE deleted = 0 AND operatorId = ?',
    [operatorId],
  );
  await editRecords(
    writer,
    'templates',
    templates.map(({ id }) => id),
    () => ({ operatorId: null }),
  );
}
