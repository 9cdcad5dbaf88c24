import { getAdapter } from 'axios';
import { createBackend } from '../../src/shared/api/createBackend';
import { openDatabase } from '../../src/shared/database/openDatabase';
import { createTestDevice } from './testPorts';

/**
 * Opens a device for the sync engine alone, with no scheduler. A test can replace
 * `interceptRequest` to act between a request and its response.
 */
export async function createSyncDevice(target, session) {
  const sendRequest = getAdapter(target.transport.adapter ?? 'http');
  const { ports, ...controls } = createTestDevice();
  const lifetime = new AbortController();
  let tokens = session;
  const device = {
    ...ports,
    ...controls,
    lifetime,
    signal: lifetime.signal,
    userId: session.userId,
    database: openDatabase(ports, session.userId),
    interceptRequest: (send) => send(),
    backend: createBackend(
      {
        ...target.transport,
        adapter: (config) => device.interceptRequest(() => sendRequest(config), config),
      },
      { getTokens: () => tokens, saveTokens: async (newTokens) => (tokens = newTokens) },
    ),
  };
  await device.database.opened;
  return device;
}

/** Runs `action` once, after the server has handled the device's next request. */
export function runBeforeNextResponse(device, action) {
  const { interceptRequest } = device;
  device.interceptRequest = async (send, config) => {
    const response = await interceptRequest(send, config);
    device.interceptRequest = interceptRequest;
    await action();
    return response;
  };
}
