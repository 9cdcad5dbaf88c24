import { randomUUID } from 'node:crypto';
import { SWATCHES } from '@guidetally/domain/palette';
import { DEFAULT_SETTINGS, DEFAULT_TOUR_FIELDS } from '@guidetally/domain/records/defaults';
import { createRecord } from '@guidetally/domain/records/edit';
import { toWireChange } from '@guidetally/domain/sync/wire';

/** A Wednesday. Tests set the clock to 08:00 on this day. */
export const TODAY = '2027-07-14';
const BASE_STAMP = '2027-01-01T00:00:00.000Z';
export const OPERATOR_ID = 'operator-1';

export const DEFAULT_FIELDS = {
  operators: {
    name: 'Lantern Walks',
    defaultPayType: 'fixed',
    defaultPayRate: 12_000,
    contactNote: '',
  },
  templates: {
    name: 'Old Town',
    color: SWATCHES.Teal,
    operatorId: OPERATOR_ID,
    durationMin: 180,
    meetingPoint: 'Cathedral steps',
    payType: 'fixed',
    payRate: 12_000,
    notes: '',
  },
  tours: {
    ...DEFAULT_TOUR_FIELDS,
    title: 'Old Town',
    date: TODAY,
    durationMin: 180,
    operatorId: OPERATOR_ID,
    payRate: 18_000,
  },
  commitments: {
    type: 'personal',
    title: 'Dentist',
    allDay: false,
    start: `${TODAY}T15:00`,
    end: `${TODAY}T16:00`,
    notes: '',
    seriesId: null,
  },
  reviews: {
    tourId: null,
    reviewer: 'A visitor',
    source: 'E-mail',
    rating: 5,
    text: 'Wonderful',
    date: TODAY,
  },
  photos: { tourId: null, caption: '', takenOn: TODAY, remoteUrl: null },
  settings: DEFAULT_SETTINGS,
};

const DEFAULT_IDS = { operators: OPERATOR_ID, settings: 'settings' };

/** Builds a record with amounts in hundredths. */
export function buildRecord(
  table,
  {
    id = DEFAULT_IDS[table] ?? randomUUID(),
    updatedAt = BASE_STAMP,
    deleted = false,
    ...fields
  } = {},
) {
  return {
    ...createRecord(table, id, { ...DEFAULT_FIELDS[table], ...fields }, updatedAt),
    deleted,
  };
}

export const buildTour = (fields) => buildRecord('tours', fields);
export const buildCommitment = (fields) => buildRecord('commitments', fields);

/** Builds a `{table, record}` for the wire from amounts in hundredths. */
export const buildChange = (table, fields) =>
  toWireChange({ table, record: buildRecord(table, fields) });

export function buildAllDayFields(type, from, to = from) {
  return { type, title: '', allDay: true, start: `${from}T00:00`, end: `${to}T23:59` };
}
