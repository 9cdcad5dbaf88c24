import type {
  AuthTokens,
  Credentials,
  PasswordChange,
  PasswordReset,
} from '@guidetally/domain/auth';
import type { PhotoSize } from '@guidetally/domain/photos';
import type { SyncRequest, SyncResponse } from '@guidetally/domain/sync/protocol';

/** The call got no answer from our server: no connection, a timeout, or someone else's page. */
export class ConnectionError extends Error {}

/** The server's API. A call rejects with an `ApiError` or a `ConnectionError`. */
export interface Backend {
  signUp: (credentials: Credentials) => Promise<AuthTokens>;
  signIn: (credentials: Credentials) => Promise<AuthTokens>;
  signOut: () => Promise<unknown>;
  changePassword: (change: PasswordChange) => Promise<unknown>;
  requestPasswordReset: (email: string) => Promise<unknown>;
  resetPassword: (reset: PasswordReset) => Promise<AuthTokens>;
  deleteAccount: () => Promise<unknown>;
  exchangeChanges: (request: SyncRequest) => Promise<SyncResponse>;
  uploadPhoto: (photoId: string, file: Blob) => Promise<{ remoteUrl: string }>;
  downloadPhoto: (photoId: string, size: PhotoSize) => Promise<ArrayBuffer>;
  deletePhoto: (photoId: string) => Promise<unknown>;
}
