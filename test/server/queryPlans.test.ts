import { createApiUser } from '../../dev/scripts/apiClient';
import { withAccountLock } from '../../server/src/database/accountLock';
import { findRecordPage, findRecords } from '../../server/src/sync/record.repository';
import { buildChange } from '../support/records';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const REVIEWS = Array.from({ length: 5000 }, (_, index) =>
  buildChange('reviews', { id: `review-${index}` }),
);

async function createFilledAccount() {
  const user = await createApiUser(server.transport);
  await user.pushChanges(REVIEWS);
  return user.userId;
}

/** Returns how many rows of `records` PostgreSQL reads to run `query`. */
function countRowsRead(userId, query) {
  return withAccountLock(server.context, userId, async (account) => {
    const readCounter = async () =>
      (
        await account.manager.query(
          `SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'records'`,
        )
      )[0].count;
    const countBefore = await readCounter();
    await query(account);
    return (await readCounter()) - countBefore;
  });
}

test('a page reads only its own rows from a table without statistics', async () => {
  expect(
    await countRowsRead(await createFilledAccount(), (account) => findRecordPage(account, 0)),
  ).toBeLessThan(2100);
});

test('a lookup reads only its own row in an account that the statistics do not know', async () => {
  await createFilledAccount();
  await server.runQuery('ANALYZE records');
  const keys = [{ table: 'reviews', id: 'review-4999' }];
  expect(
    await countRowsRead(await createFilledAccount(), (account) => findRecords(account, keys)),
  ).toBeLessThan(10);
});
