import { toWallClock } from '@guidetally/domain/calendar';
import { editTourLink } from '@guidetally/domain/records/edit';
import type { TemplateFields, Tour } from '@guidetally/domain/records/types';
import { findRecords, selectRecords } from '../../../shared/database/record.repository';
import {
  deleteRecords,
  saveFormEdit,
  saveRecords,
  type FormEdit,
  type RecordWriter,
} from '../../../shared/database/recordWriter';

const LINKED_TOURS = 'INDEXED BY tours_by_template WHERE deleted = 0 AND templateId = ?';

function saveLinks(writer: RecordWriter, tours: Tour[], link: Parameters<typeof editTourLink>[1]) {
  return saveRecords(
    writer,
    'tours',
    tours.map((tour) => editTourLink(tour, link, writer.now)),
  );
}

/** Saves a template. A new colour also goes to its tours that have not started yet. */
export async function saveTemplate(
  writer: RecordWriter,
  edit: FormEdit<TemplateFields>,
): Promise<void> {
  await saveFormEdit(writer, 'templates', edit);
  const { color } = edit.edited;
  if (color === edit.original.color) return;
  const futureTours = await selectRecords(writer, 'tours', `${LINKED_TOURS} AND start > ?`, [
    edit.id,
    toWallClock(writer.now),
  ]);
  await saveLinks(writer, futureTours, { color });
}

/** Deletes a template. Its tours keep everything but the link. */
export async function deleteTemplate(writer: RecordWriter, templateId: string): Promise<void> {
  await deleteRecords(writer, 'templates', [templateId]);
  const tours = await selectRecords(writer, 'tours', LINKED_TOURS, [templateId]);
  await saveLinks(writer, tours, { templateId: null });

  const tourIds = tours.map(({ id }) => id);
  writer.undoSteps.push(async (undoWriter) =>
    saveLinks(undoWriter, await findRecords(undoWriter, 'tours', tourIds), { templateId }),
  );
}
