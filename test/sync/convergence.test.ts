import { groupBy } from '@guidetally/domain/collections';
import { TOUR_PARTS } from '@guidetally/domain/records/tourParts';
import { getChangeKey } from '@guidetally/domain/sync/protocol';
import fc from 'fast-check';
import { OPERATOR_ID } from '../support/records';
import { runSyncSimulation } from '../support/syncSimulation';
import { createFakeTarget, setUpServer } from '../support/testServer';

const FAKE_SEED_COUNT = Number(process.env.FAKE_SEED_COUNT ?? 200);
const SERVER_SEED_COUNT = Number(process.env.SERVER_SEED_COUNT ?? 6);
const TIMEOUT_MS = 3_600_000;

const text = fc.nat(99).map(String);
const deletion = fc.record({ deleted: fc.boolean() });
const buildEdit = (table, ids, ...changes) =>
  fc.record({
    table: fc.constant(table),
    id: fc.constantFrom(...ids),
    changes: fc.oneof(...changes),
  });
const tourEdit = buildEdit(
  'tours',
  ['tour-1', 'tour-2', 'tour-3'],
  deletion,
  fc.constant({ deleted: true }),
  fc.record({ notes: text }),
  fc.record({ participants: fc.nat(99) }),
  fc.record({ amountReceived: fc.nat(20_000) }),
  fc.record({ color: fc.constantFrom('#111111', '#222222') }),
);
const anyEdit = fc.oneof(
  { arbitrary: tourEdit, weight: 4 },
  buildEdit('operators', [OPERATOR_ID], deletion, fc.record({ name: text })),
  buildEdit('reviews', ['review-1', 'review-2'], deletion, fc.record({ text })),
  buildEdit('settings', ['settings'], fc.record({ guideName: text })),
);

const ACTION_WEIGHTS = {
  edit: 12,
  sync: 9,
  editDuringSync: 2,
  loseReply: 2,
  purge: 1,
  backup: 1,
  restore: 1,
};
const anyAction = fc
  .tuple(
    anyEdit,
    fc.record({
      kind: fc.oneof(
        ...Object.entries(ACTION_WEIGHTS).map(([kind, weight]) => ({
          arbitrary: fc.constant(kind),
          weight,
        })),
      ),
      deviceIndex: fc.nat(2),
      elapsedMs: fc.constantFrom(0, 1, 5000),
      crashStep: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.nat(24)),
    }),
  )
  .map(([edit, action]) => ({ ...edit, ...action }));
const anyClockSkews = fc.array(fc.constantFrom(0, 0, -7000, 90_000, -86_400_000, 86_400_000), {
  minLength: 3,
  maxLength: 3,
});

/** Returns the stamp and value of each part of a record that merges on its own. */
function splitIntoParts(record) {
  if (!record.stamps) {
    return {
      deleted: [record.updatedAt, [record.deleted]],
      ...(!record.purged && { whole: [record.updatedAt, record] }),
    };
  }
  return Object.fromEntries(
    TOUR_PARTS.map(({ name, fields }) => [
      name,
      [record.stamps[name], fields.map((field) => record[field])],
    ]),
  );
}

function expectLatestWrites({ serverCopy, writes, purgedKeys }) {
  for (const [key, versions] of groupBy(writes, getChangeKey)) {
    for (const [name, finalPart] of Object.entries(splitIntoParts(serverCopy[key]))) {
      const writtenParts = versions
        .map(({ record }) => splitIntoParts(record)[name])
        .filter(Boolean);
      expect(writtenParts).toContainEqual(finalPart);
      // A purge discards all but the deletion, and a record that outlives it wins whole.
      if (name === 'deleted' || !purgedKeys.has(key))
        expect(finalPart[0]).toBe(
          writtenParts
            .map(([stamp]) => stamp)
            .sort()
            .at(-1),
        );
    }
  }
}

async function assertConvergence(firstSeed, seedCount, getTarget) {
  const property = fc.asyncProperty(
    anyClockSkews,
    fc.array(anyAction, { minLength: 10, maxLength: 90, size: 'max' }),
    async (clockSkews, actions) => {
      const result = await runSyncSimulation(await getTarget(), clockSkews, actions);
      expect(result.deviceCopies).toEqual(Array(3).fill(result.serverCopy));
      expectLatestWrites(result);
    },
  );
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1)
    await fc.assert(property, { seed, numRuns: 1, unbiased: true });
}

test(
  `three devices converge on the latest writes, on the fake, for ${FAKE_SEED_COUNT} seeds`,
  () => assertConvergence(0, FAKE_SEED_COUNT, () => createFakeTarget({ pageSize: 2 })),
  TIMEOUT_MS,
);

describe('on the real server', () => {
  const server = setUpServer();
  const resetServerLimits = () => server.runQuery('DELETE FROM rate_limits').then(() => server);

  test(
    `three devices converge on the latest writes for ${SERVER_SEED_COUNT} seeds`,
    () => assertConvergence(FAKE_SEED_COUNT, SERVER_SEED_COUNT, resetServerLimits),
    TIMEOUT_MS,
  );
});
