import { indexById } from '@guidetally/domain/collections';
import type { Operator } from '@guidetally/domain/records/types';
import { compareNames } from '@guidetally/domain/text';
import type { Reader } from './database';
import { selectRecords } from './record.repository';

/** Returns the live operators in alphabetical order. */
export async function findOperators(reader: Reader): Promise<Operator[]> {
  return (await selectRecords(reader, 'operators', 'WHERE deleted = 0')).sort(compareNames);
}

export async function findOperatorsById(reader: Reader): Promise<Map<string, Operator>> {
  return indexById(await findOperators(reader));
}
