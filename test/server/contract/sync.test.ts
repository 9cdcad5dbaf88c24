import { MS_PER_DAY } from '@guidetally/domain/calendar';
import { setUpContractApi } from '../../support/contractApi';
import { buildChange } from '../../support/records';
import { TARGETS } from '../../support/testServer';

const LATER = '2027-02-01T00:00:00.000Z';

describe.each(TARGETS)('%s', (_name, setUpTarget) => {
  const { target, session, postSync, refreshTokens } = setUpContractApi(setUpTarget);

  test('follows its own cursor, not updatedAt', async () => {
    const { serverTime } = await postSync({ changes: [buildChange('reviews')] });
    const oldChange = buildChange('reviews', { updatedAt: '1999-01-01T00:00:00.000Z' });
    await postSync({ changes: [oldChange] });
    expect((await postSync({ since: serverTime })).changes).toEqual([oldChange]);
  });

  test('keeps what is stored on a tie, and returns it', async () => {
    const stored = buildChange('operators', { name: 'First' });
    const { serverTime } = await postSync({ changes: [stored] });
    expect(
      (
        await postSync({
          changes: [buildChange('operators', { name: 'Second' })],
          since: serverTime,
        })
      ).changes,
    ).toEqual([stored]);
  });

  test('takes the later of two versions in one request', async () => {
    const later = buildChange('operators', { name: 'Later', updatedAt: LATER });
    await postSync({ changes: [later, buildChange('operators')] });
    expect((await postSync()).changes).toEqual([later]);
  });

  test('derives pay and the cap for a client that knows only the required fields', async () => {
    const record = {
      id: 'tour',
      title: 'Walk',
      date: '2027-07-14',
      meetingTime: '09:00',
      durationMin: 90,
      operatorId: 'operator',
      participants: 4,
      payType: 'hourly',
      payRate: 22.95,
      payAmount: 1,
      amountCollected: 50,
      updatedAt: LATER,
    };
    await postSync({ changes: [{ table: 'tours', record }] });
    expect((await postSync()).changes[0].record).toMatchObject({
      payAmount: 34.43,
      amountCollected: 34.43,
      paymentStatus: 'paid',
    });
  });

  test('treats an updatedAt later than all stamps as a whole write', async () => {
    const { record } = buildChange('tours', { amountReceived: 18_000 });
    await postSync({
      changes: [record, { ...record, amountCollected: 50, updatedAt: LATER }].map((version) => ({
        table: 'tours',
        record: version,
      })),
    });
    expect((await postSync()).changes[0].record).toMatchObject({
      amountReceived: 50,
      stamps: { payment: LATER, link: LATER },
    });
  });

  test('rejects a bad record and stores the rest', async () => {
    const valid = buildChange('tours');
    const { rejected } = await postSync({
      changes: [buildChange('tours', { id: 'bad', participants: -3 }), valid],
    });
    expect(rejected).toEqual([
      { table: 'tours', id: 'bad', reason: expect.stringContaining('participants') },
    ]);
    expect((await postSync()).changes).toEqual([valid]);
  });

  test('refuses more than 2,000 changes', async () => {
    expect((await postSync({ changes: Array(2001).fill({}) })).error.message).toContain('2000');
  });

  test('pages a large pull', async () => {
    for (const length of [2000, 1])
      await postSync({ changes: Array.from({ length }, () => buildChange('reviews')) });
    const first = await postSync();
    const second = await postSync({ since: first.serverTime });
    expect([first.hasMore, second.hasMore, first.changes.length + second.changes.length]).toEqual([
      true,
      false,
      2001,
    ]);
  });

  test.each([
    ['a higher cursor', 'known'],
    ['an unknown device', 'unknown'],
  ])('answers reset to %s, and stores nothing', async (_case, deviceId) => {
    await postSync({ deviceId: 'known' });
    expect(
      (
        await postSync({
          deviceId,
          since: '2099-01-01T00:00:00.000Z',
          changes: [buildChange('tours')],
        })
      ).reset,
    ).toBe(true);
    expect(await postSync({ deviceId })).toMatchObject({ reset: false, changes: [] });
  });

  test('purges a deletion 30 days after learning of it, however old its stamp', async () => {
    const deletion = buildChange('tours', { id: 'tour', deleted: true });
    await postSync({ changes: [deletion] });
    const pullAfterDays = async (dayCount) => {
      target.clock.advanceBy(dayCount * MS_PER_DAY);
      await target.runPurge();
      Object.assign(session, (await refreshTokens(session)).data);
      return (await postSync()).changes[0].record;
    };
    expect(await pullAfterDays(29)).toEqual(deletion.record);
    expect(await pullAfterDays(1)).toEqual({
      id: 'tour',
      updatedAt: deletion.record.updatedAt,
      deleted: true,
      purged: true,
    });
  });
});
