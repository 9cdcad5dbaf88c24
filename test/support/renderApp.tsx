import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { createApiUser } from '../../dev/scripts/apiClient';
import { App, startServices } from '../../src/App';
import { SESSION_KEY } from '../../src/shared/utils/storage';
import { createTestDevice, createTestFake } from './testPorts';

let services;
afterEach(() => services?.session.state.getState().account?.stop());

/** Renders the whole app, signed in to an account on the fake that holds `changes`. */
export async function renderApp(changes = [], prepareDevice = () => {}) {
  const fake = createTestFake();
  const device = createTestDevice({ adapter: fake.adapter });
  const user = await createApiUser(device.ports.transport);
  await user.pushChanges(changes);
  device.storedItems.set(SESSION_KEY, JSON.stringify(await user.createSession()));
  prepareDevice(device);
  services = startServices(device.ports);
  render(<App services={services} />);
  await screen.findByTestId('swipe-area', { includeHiddenElements: true });
  return { ...device, fake, user, account: services.session.state.getState().account };
}

/** Fires an event, and lets the queries and state updates that follow from it finish. */
async function fireAndSettle(element, eventName, value) {
  fireEvent(element, eventName, value);
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export const pressRole = async (role, name) =>
  fireAndSettle((await screen.findAllByRole(role, { name })).at(-1), 'press');
export const pressButton = (name) => pressRole('button', name);
export const openTab = (name) => pressRole('tab', name);
export const typeText = async (label, text) =>
  fireAndSettle(await screen.findByLabelText(label), 'changeText', text);
export const expectText = async (text) =>
  expect(await screen.findAllByText(text)).not.toHaveLength(0);

export async function openTour() {
  await fireAndSettle(await screen.findByTestId('tour-card'), 'press');
  await expectText('Edit tour');
}

export async function saveEditor() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryAllByText('Save').length).toBe(0));
}

/** Picks a local time such as `2027-07-20T12:00` in the platform's own picker. */
export async function pickDateTime(label, localTime) {
  const timestamp = new Date(localTime).getTime();
  if (Platform.OS === 'ios')
    return fireAndSettle(await screen.findByLabelText(label), 'change', {
      nativeEvent: { timestamp },
    });
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  NativeModules.RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
  await pressButton(new RegExp(`^${label}: `));
}
