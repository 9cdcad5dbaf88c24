import type { Template } from '@guidetally/domain/records/types';
import { compareNames } from '@guidetally/domain/text';
import type { Reader } from './database';
import { selectRecords } from './record.repository';

/** Returns the live templates in alphabetical order. */
export async function findTemplates(reader: Reader): Promise<Template[]> {
  return (await selectRecords(reader, 'templates', 'WHERE deleted = 0')).sort(compareNames);
}

/** Returns the live templates, those with the most tours first. */
export async function findTemplatesByUse(reader: Reader): Promise<Template[]> {
  const [templates, usages] = await Promise.all([
    findTemplates(reader),
    reader.selectRows<{ templateId: string; tourCount: number }>(
      `SELECT templateId, count(*) AS tourCount FROM tours INDEXED BY tours_by_template
       WHERE deleted = 0 AND templateId IS NOT NULL GROUP BY templateId`,
    ),
  ]);
  const tourCounts = new Map(usages.map(({ templateId, tourCount }) => [templateId, tourCount]));
  return templates.sort(
    (left, right) => (tourCounts.get(right.id) ?? 0) - (tourCounts.get(left.id) ?? 0),
  );
}
