import { SWATCHES } from '@guidetally/domain/palette';
import { deleteOperator } from '../../src/features/operators/services/operator.service';
import { searchEntries } from '../../src/features/search/services/search.service';
import { findRecentlyDeleted } from '../../src/features/settings/services/deleted.repository';
import {
  deleteTemplate,
  saveTemplate,
} from '../../src/features/templates/services/template.service';
import { loadTourDraft } from '../../src/features/tours/services/tourDraft.service';
import { findSchedules } from '../../src/shared/database/entry.repository';
import { writeRecords } from '../../src/shared/database/recordWriter';
import { findTemplatesByUse } from '../../src/shared/database/template.repository';
import { addSeries } from '../../src/shared/entries/series.service';
import {
  buildAllDayFields,
  buildCommitment,
  buildRecord,
  buildTour,
  DEFAULT_FIELDS,
  OPERATOR_ID,
  TODAY,
} from '../support/records';
import { changeRecord, createTestStore, readLiveRecords, readRecord } from '../support/testStore';

const operator = buildRecord('operators');
const template = buildRecord('templates', { id: 'template' });

describe('templates', () => {
  const linkedFields = { templateId: 'template', color: SWATCHES.Teal };
  const createStore = () =>
    createTestStore({
      operators: [operator],
      templates: [buildRecord('templates', { name: 'A rare one' }), template],
      tours: ['07:59', '08:01'].map((meetingTime) => buildTour({ ...linkedFields, meetingTime })),
    });
  const editTemplate = (store, changes) =>
    writeRecords(store, (writer) =>
      saveTemplate(writer, {
        id: 'template',
        original: template,
        edited: { ...DEFAULT_FIELDS.templates, ...changes },
      }),
    );

  test('recolour only the tours that have not started', async () => {
    const store = await createStore();
    await editTemplate(store, { color: SWATCHES.Pink });
    expect((await readLiveRecords(store, 'tours')).map(({ color }) => color)).toEqual([
      SWATCHES.Teal,
      SWATCHES.Pink,
    ]);
  });

  test('leave the rate of existing tours alone', async () => {
    const store = await createStore();
    await editTemplate(store, { payRate: 1 });
    expect((await readLiveRecords(store, 'tours')).map(({ payAmount }) => payAmount)).toEqual([
      18_000, 18_000,
    ]);
  });

  test('keep their tours, unlinked, when deleted', async () => {
    const store = await createStore();
    await writeRecords(store, (writer) => deleteTemplate(writer, 'template'));
    expect(await readLiveRecords(store, 'tours')).toMatchObject(
      Array(2).fill({ templateId: null, color: SWATCHES.Teal }),
    );
  });

  test('get their tours back when the deletion is undone', async () => {
    const store = await createStore();
    const undo = await writeRecords(store, (writer) => deleteTemplate(writer, 'template'));
    await undo();
    expect(await readLiveRecords(store, 'tours')).toMatchObject([linkedFields, linkedFields]);
  });

  test('are listed most used first', async () => {
    const { database } = await createStore();
    expect((await database.read(findTemplatesByUse)).map(({ name }) => name)).toEqual([
      'Old Town',
      'A rare one',
    ]);
  });

  test('propose the time last used', async () => {
    const store = await createStore();
    const [earlierTour] = await readLiveRecords(store, 'tours');
    await changeRecord(store, 'tours', earlierTour.id, { meetingTime: '06:30' });
    const { fields } = await store.database.read((reader) =>
      loadTourDraft(reader, { day: '2027-07-16', templateId: 'template' }),
    );
    expect(fields).toMatchObject({
      date: '2027-07-16',
      meetingTime: '06:30',
      payRate: 12_000,
      ...linkedFields,
    });
  });
});

describe('operators', () => {
  const removeOperator = (store) =>
    writeRecords(store, (writer) => deleteOperator(writer, OPERATOR_ID));

  test('cannot be deleted while tours refer to them', async () => {
    const store = await createTestStore({
      operators: [operator],
      tours: [buildTour(), buildTour(), buildTour({ deleted: true })],
    });
    await expect(removeOperator(store)).rejects.toThrow('2 tours refer to it');
  });

  test('are cleared from templates when deleted', async () => {
    const store = await createTestStore({ operators: [operator], templates: [template] });
    await removeOperator(store);
    expect((await readRecord(store, 'templates', 'template')).operatorId).toBeNull();
  });

  test('come back with a restored tour', async () => {
    const store = await createTestStore({
      operators: [operator],
      tours: [buildTour({ id: 'tour', deleted: true })],
    });
    await removeOperator(store);
    await changeRecord(store, 'tours', 'tour', { deleted: false });
    expect(await readLiveRecords(store, 'operators')).toHaveLength(1);
  });
});

describe('a series', () => {
  const rule = { mode: 'run', until: '2027-07-16' };

  test('is ordinary tours that share an id', async () => {
    const store = await createTestStore();
    await addSeries(store, 'tours', DEFAULT_FIELDS.tours, rule);
    const seriesIds = (await readLiveRecords(store, 'tours')).map(({ seriesId }) => seriesId);
    expect(seriesIds).toEqual([expect.any(String), seriesIds[0], seriesIds[0]]);
  });

  test('can skip the dates that clash', async () => {
    const store = await createTestStore({
      commitments: [buildCommitment(buildAllDayFields('rest', '2027-07-15'))],
    });
    await addSeries(store, 'tours', DEFAULT_FIELDS.tours, { ...rule, skipsClashes: true });
    expect((await readLiveRecords(store, 'tours')).map(({ date }) => date)).toEqual([
      '2027-07-14',
      '2027-07-16',
    ]);
  });
});

test('a day’s schedule includes a commitment that began a year before', async () => {
  const { database } = await createTestStore({
    commitments: [buildCommitment(buildAllDayFields('rest', '2026-07-14', TODAY))],
  });
  expect(
    await database.read((reader) => findSchedules(reader, { from: TODAY, to: TODAY })),
  ).toMatchObject([{ hasRest: true }]);
});

test.each([
  ['LODZ', ['accents']],
  ['città', ['accents']],
  ['100%', ['symbols']],
  ['%', ['symbols']],
  ['_', ['symbols']],
  ["d'oro", ['symbols']],
  ['"', []],
  ['lantern citta', ['accents']],
  ['dentist', ['commitment']],
  ['wonder', ['review']],
  ['lantern', [OPERATOR_ID, 'accents']],
])('search for %j finds %j', async (query, expectedIds) => {
  const { database } = await createTestStore({
    operators: [operator],
    tours: [
      buildTour({ id: 'accents', title: 'Łódź e Città' }),
      buildTour({ id: 'symbols', operatorId: 'other', notes: '100% a_b Ca’ d’Oro' }),
    ],
    commitments: [buildCommitment({ id: 'commitment' })],
    reviews: [buildRecord('reviews', { id: 'review' })],
  });
  const groups = await database.read((reader) => searchEntries(reader, query, TODAY));
  expect(groups.flatMap(({ records }) => records.map(({ id }) => id))).toEqual(expectedIds);
});

test('Recently deleted reaches back 30 days', async () => {
  const buildDeleted = (id, updatedAt) => buildTour({ id, updatedAt, deleted: true });
  const { database } = await createTestStore({
    tours: [
      buildDeleted('recent', '2027-06-14T00:00:00.000Z'),
      buildDeleted('old', '2027-06-13T23:59:59.000Z'),
    ],
  });
  const items = await database.read((reader) =>
    findRecentlyDeleted(reader, new Date('2027-07-14T00:00:00Z'), 10),
  );
  expect(items.map(({ record }) => record.id)).toEqual(['recent']);
});
