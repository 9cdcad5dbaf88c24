import { authTokensSchema } from '@guidetally/domain/auth';
import { getPhotoUrl } from '@guidetally/domain/photos';
import { syncResponseSchema } from '@guidetally/domain/sync/protocol';
import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { Ports } from '../ports';
import {
  addAuthInterceptors,
  REFRESH_PATH,
  toBackendError,
  type TokenHolder,
} from './authInterceptors';
import { ConnectionError, type Backend } from './backend';

const REQUEST_TIMEOUT_MS = 15_000;
const PHOTO_TIMEOUT_MS = 120_000;

const uploadResponseSchema = z.object({ remoteUrl: z.string() });

/** A captive portal answers 200 to anything, so a success counts only in its expected form. */
function rejectForeignResponse(response: AxiosResponse): never {
  throw new ConnectionError(`Unexpected ${response.status} response to ${response.config.url}.`);
}

function expectNoContent(response: AxiosResponse): void {
  if (response.status !== 204) rejectForeignResponse(response);
}

/** Creates the API client. With `tokenHolder`, every call is made as that account. */
export function createBackend(transport: Ports['transport'], tokenHolder?: TokenHolder): Backend {
  const http = axios.create({ ...transport, timeout: REQUEST_TIMEOUT_MS });

  async function postForJson<Output>(
    path: string,
    body: unknown,
    schema: z.ZodType<Output>,
    timeout = REQUEST_TIMEOUT_MS,
  ) {
    const headers = {
      'Content-Type': body instanceof FormData ? 'multipart/form-data' : 'application/json',
    };
    const response = await http.post<unknown>(path, body, { timeout, headers });
    return schema.safeParse(response.data).data ?? rejectForeignResponse(response);
  }

  if (tokenHolder) {
    addAuthInterceptors(http, tokenHolder, (refreshToken) =>
      postForJson(REFRESH_PATH, { refreshToken }, authTokensSchema),
    );
  }
  http.interceptors.response.use(undefined, (error: unknown) => {
    throw toBackendError(error);
  });

  return {
    signUp: (credentials) => postForJson('/auth/signup', credentials, authTokensSchema),
    signIn: (credentials) => postForJson('/auth/login', credentials, authTokensSchema),
    signOut: () => http.post('/auth/logout').then(expectNoContent),
    changePassword: (change) => http.post('/auth/change-password', change).then(expectNoContent),
    requestPasswordReset: (email) =>
      http.post('/auth/forgot-password', { email }).then(expectNoContent),
    resetPassword: (reset) => postForJson('/auth/reset-password', reset, authTokensSchema),
    deleteAccount: () => http.delete('/account').then(expectNoContent),
    exchangeChanges: (request) => postForJson('/sync', request, syncResponseSchema),
    uploadPhoto(photoId, file) {
      const form = new FormData();
      form.append('id', photoId);
      form.append('file', file);
      return postForJson('/photos', form, uploadResponseSchema, PHOTO_TIMEOUT_MS);
    },
    async downloadPhoto(photoId, size) {
      const response = await http.get<ArrayBuffer>(getPhotoUrl(photoId), {
        params: { size },
        responseType: 'arraybuffer',
        timeout: PHOTO_TIMEOUT_MS,
      });
      if (response.headers['content-type'] !== 'image/jpeg') rejectForeignResponse(response);
      return response.data;
    },
    deletePhoto: (photoId) => http.delete(getPhotoUrl(photoId)).then(expectNoContent),
  };
}
