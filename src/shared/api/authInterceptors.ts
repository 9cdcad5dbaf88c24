import { API_ERRORS, ApiError, hasErrorCode, type ErrorCode } from '@guidetally/domain/apiErrors';
import type { AuthTokens } from '@guidetally/domain/auth';
import { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { ConnectionError } from './backend';

export const REFRESH_PATH = '/auth/refresh';

/** Holds the current tokens of one account. */
export interface TokenHolder {
  getTokens: () => AuthTokens;
  saveTokens: (tokens: AuthTokens) => Promise<void>;
}

interface RetryableConfig extends InternalAxiosRequestConfig {
  isRetry?: boolean;
}

const errorBodySchema = z.object({
  error: z.object({ code: z.enum(Object.keys(API_ERRORS) as ErrorCode[]), message: z.string() }),
});

/** Converts an axios failure to an `ApiError` or a `ConnectionError`. */
export function toBackendError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const body = errorBodySchema.safeParse(error.response?.data).data;
  if (body) return new ApiError(body.error.code, body.error.message);
  return error.response?.status === 401
    ? new ApiError('unauthorized')
    : new ConnectionError(error.message);
}

/** Sends the bearer token with each call, and repeats a call once after refreshing on a 401. */
export function addAuthInterceptors(
  http: AxiosInstance,
  holder: TokenHolder,
  requestTokens: (refreshToken: string) => Promise<AuthTokens>,
): void {
  const getAuthorization = () => `Bearer ${holder.getTokens().token}`;
  let pendingRefresh: Promise<void> | null = null;

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestTokens(holder.getTokens().refreshToken)
      .then(holder.saveTokens)
      .finally(() => (pendingRefresh = null));
    return pendingRefresh;
  }

  http.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    const config: RetryableConfig | undefined = isAxiosError(error) ? error.config : undefined;
    const canRetry = config && !config.isRetry && config.url !== REFRESH_PATH;
    if (!canRetry || !hasErrorCode(toBackendError(error), 'unauthorized')) throw error;
    // A different current token means that another call has already refreshed.
    if (config.headers.Authorization === getAuthorization()) await refreshTokens();
    const retryConfig: RetryableConfig = { ...config, isRetry: true };
    return http.request(retryConfig);
  });
}
