import { randomUUID } from 'node:crypto';
import { ApiError } from '@guidetally/domain/apiErrors';
import type { AuthTokens } from '@guidetally/domain/auth';
import { MS_PER_DAY, MS_PER_MINUTE } from '@guidetally/domain/calendar';
import { LessThanOrEqual, Not, type EntityManager } from 'typeorm';
import type { ServerContext } from '../context';
import { withAccountLock, type LockedAccount } from '../database/accountLock';
import { TokenPairEntity, type TokenPairRow } from '../database/entities';
import { createToken, hashToken } from './secrets';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
const REFRESH_TOKEN_LIFETIME_MS = 365 * MS_PER_DAY;

export interface Session {
  userId: string;
  sessionId: string;
  generation: number;
}

async function issueTokens(
  account: LockedAccount,
  sessionId: string,
  generation: number,
): Promise<AuthTokens> {
  const { manager, userId, now } = account;
  const tokens = { token: createToken(), refreshToken: createToken(), userId };
  await manager.insert(TokenPairEntity, {
    accessHash: hashToken(tokens.token),
    refreshHash: hashToken(tokens.refreshToken),
    userId,
    sessionId,
    generation,
    accessExpiresAt: new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS),
    refreshExpiresAt: new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS),
  });
  return tokens;
}

/** Returns the session of a valid token, or throws the 401 that says why there is none. */
export async function resolveToken(
  manager: EntityManager,
  kind: 'access' | 'refresh',
  token: string,
  now: Date,
): Promise<Session> {
  const [pair] = await manager.query<(Pick<TokenPairRow, keyof Session> & { expiresAt: Date })[]>(
    `SELECT user_id AS "userId", session_id AS "sessionId", generation, ${kind}_expires_at AS "expiresAt"
     FROM token_pairs WHERE ${kind}_hash = $1`,
    [hashToken(token)],
  );
  if (!pair) throw new ApiError('unauthorized');
  const { userId, sessionId, generation, expiresAt } = pair;
  if (userId === null || sessionId === null) throw new ApiError('account_deleted');
  if (expiresAt <= now) throw new ApiError('unauthorized');
  return { userId, sessionId, generation };
}

export function startSession(account: LockedAccount): Promise<AuthTokens> {
  return issueTokens(account, randomUUID(), 0);
}

/** Rotates tokens. `refreshToken` stays valid until a successor is used, in case the reply is lost. */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<AuthTokens> {
  const resolveWith = (manager: EntityManager) =>
    resolveToken(manager, 'refresh', refreshToken, context.getNow());
  const { userId } = await resolveWith(context.dataSource.manager);
  return withAccountLock(context, userId, async (account) => {
    // Resolved again under the lock, because a sign-out may have ended the session meanwhile.
    const { sessionId, generation } = await resolveWith(account.manager);
    await account.manager.delete(TokenPairEntity, {
      userId,
      sessionId,
      generation: LessThanOrEqual(generation),
      refreshHash: Not(hashToken(refreshToken)),
    });
    return issueTokens(account, sessionId, generation + 1);
  });
}

export async function endSession(
  context: ServerContext,
  { userId, sessionId }: Session,
): Promise<void> {
  await withAccountLock(context, userId, ({ manager }) =>
    manager.delete(TokenPairEntity, { userId, sessionId }),
  );
}
