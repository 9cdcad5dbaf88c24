import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildChange } from '../support/records';
import {
  expectText,
  openTour,
  pickDateTime,
  pressButton,
  pressRole,
  renderApp,
  saveEditor,
  typeText,
} from '../support/renderApp';
import { readLiveRecords } from '../support/testStore';

const operator = buildChange('operators');
const hourlyOperator = buildChange('operators', {
  id: 'hourly',
  name: 'Quay Trips',
  defaultPayType: 'hourly',
  defaultPayRate: 4000,
});

async function startNewTour(changes = [operator]) {
  const app = await renderApp(changes);
  await pressButton('Add');
  await pressButton('New tour');
  await typeText('Title', 'Harbour');
  return app;
}

async function chooseOption(label, name) {
  await pressButton(new RegExp(`^${label}: `));
  await pressButton(new RegExp(name));
}

test('stores the date and time of the native pickers as wall-clock values', async () => {
  const { account } = await startNewTour();
  await pickDateTime('Date', '2027-07-20T00:10');
  await pickDateTime('Meeting time', '2021-01-14T23:30');
  await saveEditor();
  expect(await readLiveRecords(account, 'tours')).toMatchObject([
    { date: '2027-07-20', meetingTime: '23:30' },
  ]);
});

test('opens for the reminder that launched the app', async () => {
  await renderApp([], ({ ports }) => {
    ports.notifications.subscribeToTaps = (listener) => {
      listener('purged-tour');
      return () => {};
    };
  });
  await expectText('This was deleted.');
});

test('makes one tour from a double tap on Save', async () => {
  const { account } = await startNewTour();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));
  await screen.findByTestId('tour-card');
  expect(await readLiveRecords(account, 'tours')).toHaveLength(1);
});

test('keeps the form when the write fails', async () => {
  const { databases } = await startNewTour();
  const [sqlite] = databases.values();
  sqlite.pragma('query_only = ON');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await pressButton('Save');
  await expectText(/Couldn’t save/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbour');
});

test('fills the pay from the chosen operator', async () => {
  await startNewTour([operator, hourlyOperator]);
  await chooseOption('Operator', 'Quay Trips');
  await expectText('€40.00 per hour × 2 h');
});

test('keeps a typed rate when the operator changes', async () => {
  await startNewTour([operator, hourlyOperator]);
  await typeText('Pay rate', '12,5');
  await chooseOption('Operator', 'Quay Trips');
  await expectText('€12.50 fixed');
});

test('keeps a template’s rate when the operator changes', async () => {
  await startNewTour([operator, hourlyOperator, buildChange('templates', { payRate: 7700 })]);
  await chooseOption('Template', 'Old Town');
  await chooseOption('Operator', 'Quay Trips');
  await expectText('€77.00 fixed');
});

test.each([
  ['Participants', '2.5', 'Enter a whole number from 0 to 999.'],
  ['Pay rate', '1e3', /Enter an amount in figures/],
])('shows an inline error for %s %j, and keeps the text', async (label, text, message) => {
  await startNewTour();
  await typeText(label, text);
  await pressButton('Save');
  await expectText(message);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('caps a typed amount at the pay, and says so', async () => {
  const { account } = await renderApp([operator, buildChange('tours')]);
  await openTour();
  await typeText('Amount collected', '200');
  await expectText('Capped at the pay, €180.00.');
  await saveEditor();
  expect(await readLiveRecords(account, 'tours')).toMatchObject([
    { amountReceived: 18_000, lastPaidOn: '2027-07-14' },
  ]);
});

test('remembers the payment of a tour that is cancelled at 50%', async () => {
  await renderApp([operator, buildChange('tours', { amountReceived: 18_000 })]);
  await openTour();
  await pressButton(/Booking status, tips and expenses/);
  await pressRole('radio', 'Cancelled');
  await pressRole('radio', '50%');
  await saveEditor();
  await expectText('€90.00 overpaid');
});
