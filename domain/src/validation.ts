import type { z } from 'zod';
import { ApiError } from './apiErrors';

/** Describes the first issue of a failed parse as `field: message`. */
export function describeFirstIssue(error: z.ZodError): string {
  const [issue] = error.issues;
  if (!issue) return error.message;
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}

/** Parses request input, or throws the `invalid_request` error that names the field. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', describeFirstIssue(result.error));
  return result.data;
}
