import { applyImport } from '../../src/features/import/services/applyImport';
import { planImport } from '../../src/features/import/services/importPlan';
import { readImportSource } from '../../src/features/import/services/importSource';
import { DEFAULT_IMPORT_OPTIONS } from '../../src/features/import/services/importTypes';
import { OPERATOR_ID, TODAY } from './records';

export function buildPickedFile(content, name = 'file.txt') {
  const bytes = Buffer.from(content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export async function previewFile(store, content, options = {}) {
  const source = await readImportSource(buildPickedFile(content), TODAY);
  const allOptions = { ...DEFAULT_IMPORT_OPTIONS, operatorId: OPERATOR_ID, ...options };
  return store.database.read((reader) => planImport(reader, source, allOptions, `${TODAY}T08:00`));
}

export async function importFile(store, content, options) {
  return applyImport(store, await previewFile(store, content, options), () => {});
}
