import { shiftDays } from '@guidetally/domain/calendar';
import { act, waitFor } from '@testing-library/react-native';
import { buildChange, TODAY } from '../support/records';
import { expectText, openTab, pressButton, pressRole, renderApp } from '../support/renderApp';
import { changeRecord } from '../support/testStore';

let app;
beforeEach(async () => {
  app = await renderApp([
    buildChange('tours', { id: 'tour', date: '2027-07-20', meetingPoint: 'Clock tower' }),
  ]);
  await openTab('Settings');
  await pressButton('Reminders');
});

const expectReminders = (expected) =>
  waitFor(() => expect(app.state.reminders).toMatchObject(expected));

test('asks for no permission until a lead time is chosen', async () => {
  await expectText('Remind me before each tour');
  expect(app.state).toMatchObject({ hasNotificationPermission: false, reminders: [] });
});

test('explains a refusal, and offers the system’s settings', async () => {
  app.state.allowsNotifications = false;
  await pressRole('radio', '30 min');
  await expectText(/Notifications are off/);
  await pressButton('Open settings');
  expect(app.ports.openSystemSettings).toHaveBeenCalled();
});

describe('with a lead time of 30 minutes', () => {
  beforeEach(async () => {
    await pressRole('radio', '30 min');
    await expectReminders([
      { tourId: 'tour', body: 'Tue, 09:00 · Clock tower', firesAt: new Date('2027-07-20T08:30') },
    ]);
  });

  test('follows an edit', async () => {
    await act(() => changeRecord(app.account, 'tours', 'tour', { meetingTime: '11:00' }));
    await expectReminders([{ firesAt: new Date('2027-07-20T10:30') }]);
  });

  test('follows a cancellation', async () => {
    await act(() => changeRecord(app.account, 'tours', 'tour', { bookingStatus: 'cancelled' }));
    await expectReminders([]);
  });

  test('follows sync, within the limit of iOS', async () => {
    await app.user.pushChanges(
      Array.from({ length: 100 }, (_, index) =>
        buildChange('tours', { date: shiftDays(TODAY, index + 10) }),
      ),
    );
    await act(() => app.account.sync.syncNow());
    await waitFor(() => expect(app.state.reminders).toHaveLength(60));
    expect(app.state.reminders[0].tourId).toBe('tour');
  });

  test('follows a change of time zone', async () => {
    setTimeZone('Asia/Tokyo');
    await act(async () => app.enterForeground());
    await expectReminders([{ firesAt: new Date('2027-07-20T08:30+09:00') }]);
  });

  test('opens its tour when tapped', async () => {
    await act(async () => app.tapReminder('tour'));
    await expectText('Edit tour');
  });

  test('is cleared at sign-out', async () => {
    await pressButton('Back');
    await pressButton('Sign out');
    await expectText('New to Guidetally?');
    expect(app.state.reminders).toEqual([]);
  });
});
