import { randomUUID } from 'node:crypto';
import type { AuthTokens } from '@guidetally/domain/auth';
import { splitIntoChunks } from '@guidetally/domain/collections';
import { LIMITS } from '@guidetally/domain/limits';
import type { TableName } from '@guidetally/domain/records/types';
import type { SyncResponse, WireChange } from '@guidetally/domain/sync/protocol';
import { createBackend } from '../../src/shared/api/createBackend';
import type { Ports } from '../../src/shared/ports';

export type ApiUser = Awaited<ReturnType<typeof createApiUser>>;

/** Signs up a new account, and returns it with helpers that read and write it over the API. */
export async function createApiUser(transport: Ports['transport']) {
  const credentials = {
    email: `${randomUUID().slice(0, 13)}@guidetally.test`,
    password: randomUUID(),
  };
  const publicBackend = createBackend(transport);
  let tokens = await publicBackend.signUp(credentials);
  const saveTokens = (newTokens: AuthTokens) => Promise.resolve(void (tokens = newTokens));
  const backend = createBackend(transport, { getTokens: () => tokens, saveTokens });

  async function pushChanges(allChanges: readonly WireChange[]) {
    let since = null;
    for (const changes of splitIntoChunks(allChanges, LIMITS.syncChangeCount)) {
      const response: SyncResponse = await backend.exchangeChanges({ changes, since });
      if (response.rejected.length > 0)
        throw new Error(`Rejected: ${JSON.stringify(response.rejected[0])}`);
      since = response.serverTime;
    }
  }

  async function pullChanges(since: string | null = null): Promise<WireChange[]> {
    const { changes, serverTime, hasMore } = await backend.exchangeChanges({ changes: [], since });
    return hasMore ? [...changes, ...(await pullChanges(serverTime))] : changes;
  }

  return {
    ...credentials,
    userId: tokens.userId,
    backend,
    pushChanges,
    pullChanges,
    pullRecords: async (table: TableName) =>
      (await pullChanges()).filter((change) => change.table === table).map(({ record }) => record),
    /** Signs in again, as a further device would. */
    createSession: async () => ({
      ...(await publicBackend.signIn(credentials)),
      email: credentials.email,
    }),
  };
}
