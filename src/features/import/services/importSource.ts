import type { Day } from '@guidetally/domain/calendar';
import { LIMITS } from '@guidetally/domain/limits';
import { UserFacingError } from '../../../shared/format/describeFailure';
import type { PickedFile } from '../../../shared/ports';
import { parseCalendar, type CalendarSource } from './calendar/parseCalendar';
import { parseSpreadsheet, type SpreadsheetSource } from './spreadsheet/parseSpreadsheet';

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;
const SAVE_ADVICE =
  'In your spreadsheet app, choose Save As or Export, then “CSV UTF-8”, and import that file.';

export type ImportSource = CalendarSource | SpreadsheetSource;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(
      `This file is not UTF-8 text, so names would come out garbled. ${SAVE_ADVICE}`,
    );
  }
}

/** Reads a calendar or a spreadsheet, or throws the reason why the file as a whole is refused. */
export async function readImportSource(file: PickedFile, today: Day): Promise<ImportSource> {
  if (WORKBOOK_EXTENSION.test(file.name))
    throw new UserFacingError(`This is a workbook. ${SAVE_ADVICE}`);
  if (/\.zip$/i.test(file.name))
    throw new UserFacingError(
      'This is a ZIP archive. Unpack it, and choose the .ics or .csv file inside.',
    );
  if (file.byteCount > LIMITS.importBytes)
    throw new UserFacingError('This file is larger than 20 MB. Split it, and import the parts.');
  const text = decodeUtf8(await file.readBytes()).replace(/\r\n?/g, '\n');
  return /^\s*BEGIN:VCALENDAR/i.test(text) ? parseCalendar(text, today) : parseSpreadsheet(text);
}
