import { ApiError } from '@guidetally/domain/apiErrors';
import { ConnectionError } from '../api/backend';
import { reportError } from '../utils/async';

/** A failure whose message is written for the guide. */
export class UserFacingError extends Error {}

/** Returns what to tell the guide about `error`. An unexpected one is logged, and gets `fallback`. */
export function describeFailure(error: unknown, fallback: string): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof ApiError && error.status < 500) return error.message;
  if (error instanceof ApiError || error instanceof ConnectionError)
    return "Can't reach the server";
  reportError(error);
  return fallback;
}
