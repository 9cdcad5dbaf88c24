import { ApiError } from '@guidetally/domain/apiErrors';
import { LIMITS } from '@guidetally/domain/limits';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import * as fakeAuth from './fakeAuth';
import { deletePhoto, readPhoto, savePhoto } from './fakePhotos';
import { exchangeChanges, purgeDeletions } from './fakeRecords';
import { copyAccounts, type FakeState } from './fakeState';

export type FakeMode = 'normal' | 'offline' | 'unauthorized' | 'serverError';

interface FakeOptions extends Pick<FakeState, 'getNow' | 'createId' | 'deliverResetCode'> {
  pageSize?: number;
  readUpload?: (file: Blob) => Promise<ArrayBuffer>;
}

export interface FakeBackend {
  /** Plugs into axios, so that the app's own interceptors run. */
  adapter: AxiosAdapter;
  behavior: { mode: FakeMode; delayMs: number };
  runPurge: () => void;
  /** Returns the function that restores the accounts to their present state. */
  createBackup: () => () => void;
}

type Config = InternalAxiosRequestConfig<unknown>;

async function routeRequest(
  state: FakeState,
  options: FakeOptions,
  config: Config,
): Promise<unknown> {
  const { pageSize = LIMITS.syncChangeCount, readUpload = (file) => file.arrayBuffer() } = options;
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const bearerToken = String(config.headers.Authorization).replace('Bearer ', '');
  const getSession = () => fakeAuth.resolveToken(state, 'token', bearerToken);
  const photoId = /^\/photos\/(.+)$/.exec(config.url ?? '')?.[1] ?? '';
  const now = state.getNow();

  switch (`${config.method} ${photoId ? '/photos/:id' : config.url}`) {
    case 'post /auth/signup':
      return fakeAuth.signUp(state, body);
    case 'post /auth/login':
      return fakeAuth.signIn(state, body);
    case 'post /auth/refresh':
      return fakeAuth.refreshSession(state, body);
    case 'post /auth/logout':
      return fakeAuth.endSession(state, getSession());
    case 'post /auth/change-password':
      return fakeAuth.changePassword(state, getSession(), body);
    case 'post /auth/forgot-password':
      return fakeAuth.requestPasswordReset(state, body);
    case 'post /auth/reset-password':
      return fakeAuth.resetPassword(state, body);
    case 'delete /account':
      return void state.accounts.delete(getSession().account.userId);
    case 'post /sync':
      return exchangeChanges(getSession().account, body, now, pageSize);
    case 'post /photos': {
      const form = body as FormData;
      return savePhoto(
        getSession().account,
        form.get('id'),
        await readUpload(form.get('file') as Blob),
        now,
      );
    }
    case 'get /photos/:id':
      return readPhoto(getSession().account, photoId);
    case 'delete /photos/:id':
      return deletePhoto(getSession().account, photoId, now);
    default:
      throw new ApiError('not_found');
  }
}

function buildResponse(config: Config, status: number, data: unknown): AxiosResponse<unknown> {
  const isPhoto = status === 200 && config.responseType === 'arraybuffer';
  const headers = { 'content-type': isPhoto ? 'image/jpeg' : 'application/json' };
  return { config, status, statusText: '', headers, data: isPhoto ? data : JSON.stringify(data) };
}

async function simulateBehavior({ mode, delayMs }: FakeBackend['behavior'], config: Config) {
  const timeoutMs = config.timeout || Infinity;
  if (delayMs > 0)
    await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  if (delayMs >= timeoutMs) throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
  if (mode === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (mode === 'serverError') throw new ApiError('internal');
  if (mode === 'unauthorized' && config.headers.Authorization) throw new ApiError('unauthorized');
}

/** Creates an in-memory stand-in for the server. */
export function createFakeBackend(options: FakeOptions): FakeBackend {
  const state: FakeState = { ...options, accounts: new Map(), tokenPairs: [] };
  const behavior: FakeBackend['behavior'] = { mode: 'normal', delayMs: 0 };

  return {
    behavior,
    async adapter(config) {
      try {
        await simulateBehavior(behavior, config);
        const data = await routeRequest(state, options, config);
        return buildResponse(config, data === undefined ? 204 : 200, data);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const response = buildResponse(config, error.status, error);
        throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
      }
    },
    runPurge: () => state.accounts.forEach((account) => purgeDeletions(account, state.getNow())),
    createBackup() {
      const backup = copyAccounts(state.accounts);
      return () => (state.accounts = copyAccounts(backup));
    },
  };
}
