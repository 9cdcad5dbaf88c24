import { ApiError } from '@guidetally/domain/apiErrors';
import * as auth from '@guidetally/domain/auth';
import { parseRequest } from '@guidetally/domain/validation';
import type { FakeAccount, FakeState, FakeTokenPair } from './fakeState';

export interface FakeSession {
  account: FakeAccount;
  pair: FakeTokenPair;
}

function issueTokens(state: FakeState, userId: string, previous?: FakeTokenPair): auth.AuthTokens {
  const tokens = { token: state.createId(), refreshToken: state.createId(), userId };
  const sessionId = previous?.sessionId ?? state.createId();
  state.tokenPairs.push({ ...tokens, sessionId, generation: (previous?.generation ?? 0) + 1 });
  return tokens;
}

function revokeTokens(state: FakeState, isRevoked: (pair: FakeTokenPair) => boolean): void {
  state.tokenPairs = state.tokenPairs.filter((pair) => !isRevoked(pair));
}

function findAccount(state: FakeState, email: string): FakeAccount | undefined {
  return [...state.accounts.values()].find((account) => account.email === email);
}

export function resolveToken(
  state: FakeState,
  kind: 'token' | 'refreshToken',
  token: string,
): FakeSession {
  const pair = state.tokenPairs.find((candidate) => candidate[kind] === token);
  if (!pair) throw new ApiError('unauthorized');
  const account = state.accounts.get(pair.userId);
  if (!account) throw new ApiError('account_deleted');
  return { account, pair };
}

export function signUp(state: FakeState, body: unknown): auth.AuthTokens {
  const credentials = parseRequest(auth.signUpSchema, body);
  if (findAccount(state, credentials.email)) throw new ApiError('email_taken');
  const userId = state.createId();
  state.accounts.set(userId, {
    ...credentials,
    userId,
    resetCode: null,
    syncStamp: state.getNow().getTime(),
    rows: new Map(),
    issuedCursors: new Map(),
    files: new Map(),
  });
  return issueTokens(state, userId);
}

export function signIn(state: FakeState, body: unknown): auth.AuthTokens {
  const { email, password } = parseRequest(auth.signInSchema, body);
  const account = findAccount(state, email);
  if (account?.password !== password) throw new ApiError('invalid_credentials');
  return issueTokens(state, account.userId);
}

export function refreshSession(state: FakeState, body: unknown): auth.AuthTokens {
  const { pair } = resolveToken(
    state,
    'refreshToken',
    parseRequest(auth.refreshSchema, body).refreshToken,
  );
  revokeTokens(
    state,
    (other) =>
      other !== pair && other.sessionId === pair.sessionId && other.generation <= pair.generation,
  );
  return issueTokens(state, pair.userId, pair);
}

export function endSession(state: FakeState, { pair }: FakeSession): void {
  revokeTokens(state, ({ sessionId }) => sessionId === pair.sessionId);
}

export function changePassword(
  state: FakeState,
  { account, pair }: FakeSession,
  body: unknown,
): void {
  const { currentPassword, newPassword } = parseRequest(auth.changePasswordSchema, body);
  if (account.password !== currentPassword) throw new ApiError('wrong_password');
  account.password = newPassword;
  revokeTokens(
    state,
    ({ userId, sessionId }) => userId === pair.userId && sessionId !== pair.sessionId,
  );
}

export function requestPasswordReset(state: FakeState, body: unknown): void {
  const account = findAccount(state, parseRequest(auth.resetRequestSchema, body).email);
  if (!account) return;
  account.resetCode = Math.random().toFixed(auth.RESET_CODE_LENGTH).slice(-auth.RESET_CODE_LENGTH);
  state.deliverResetCode(account.email, account.resetCode);
}

export function resetPassword(state: FakeState, body: unknown): auth.AuthTokens {
  const { email, code, newPassword } = parseRequest(auth.resetPasswordSchema, body);
  const account = findAccount(state, email);
  if (account?.resetCode !== code) throw new ApiError('invalid_code');
  account.resetCode = null;
  account.password = newPassword;
  revokeTokens(state, ({ userId }) => userId === account.userId);
  return issueTokens(state, account.userId);
}
