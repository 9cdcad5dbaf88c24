import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildChange } from '../support/records';
import { expectText, pressButton, renderApp, saveEditor, typeText } from '../support/renderApp';
import { readLiveRecords } from '../support/testStore';

const returnAt = (app, time) =>
  act(async () => {
    app.clock.setTime(time);
    app.enterForeground();
  });

test('moves Today and "scheduled" on when the app is looked at the next morning', async () => {
  const app = await renderApp([buildChange('tours', { date: '2027-08-01', meetingTime: '06:00' })]);
  await returnAt(app, '2027-07-31T23:50');
  await expectText('Next tour in 6 h 10 min');
  await returnAt(app, '2027-08-01T07:00');
  await expectText(/Sun,? 1 Aug/);
  await expectText('Unpaid');
});

test('adds a rest day for the local day at 00:30 in Tokyo', async () => {
  setTimeZone('Asia/Tokyo');
  const app = await renderApp();
  await returnAt(app, '2027-07-09T15:30:00Z');
  await pressButton('Add');
  await pressButton('Commitment');
  await saveEditor();
  expect(await readLiveRecords(app.account, 'commitments')).toMatchObject([
    { type: 'rest', start: '2027-07-10T00:00', end: '2027-07-10T23:59' },
  ]);
});

test('shows the end of a tour from the night before', async () => {
  await renderApp([buildChange('tours', { date: '2027-07-13', meetingTime: '22:30' })]);
  await expectText('until 01:30');
});

test('shows a tour with no pay as "Nothing due"', async () => {
  await renderApp([buildChange('tours', { payRate: 0 })]);
  await expectText('Nothing due');
});

test('shows a tour whose operator was purged under "Unknown operator"', async () => {
  await renderApp([buildChange('tours')]);
  await expectText('Unknown operator');
});

test('swipes to the next day', async () => {
  await renderApp();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX: -120 },
    ]),
  );
  await expectText(/Thu,? 15 Jul/);
});

describe('the system’s back action', () => {
  let backListeners;
  beforeEach(() => {
    backListeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  });
  const pressBack = () =>
    act(async () => [...backListeners].reverse().some((listener) => listener()));

  test('closes a sheet', async () => {
    await renderApp();
    await pressButton('Add');
    await expectText('New tour');
    await pressBack();
    expect(screen.queryByText('New tour')).toBeNull();
  });

  test('asks before discarding a changed form', async () => {
    await renderApp();
    await pressButton('Add');
    await pressButton('New tour');
    await typeText('Title', 'Harbour');
    await pressBack();
    await expectText('Discard changes?');
  });
});
