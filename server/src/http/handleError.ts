import { ApiError } from '@guidetally/domain/apiErrors';
import type { ErrorRequestHandler } from 'express';

/** The shape of the errors that Express and its body parser raise. */
interface HttpError extends Error {
  status?: number;
  limit?: number;
}

function toApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) return error;
  const { status = 500, limit } = error;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('too_large', `The body exceeds ${limit} bytes.`);
  if (status < 500) return new ApiError('invalid_request', 'The path or JSON body is malformed.');
  return new ApiError('internal');
}

/** Answers every failure as `{error: {code, message}}`. */
export const handleError: ErrorRequestHandler = (error: HttpError, _request, response, next) => {
  if (response.headersSent) return next(error);
  const apiError = toApiError(error);
  // pino-http logs `response.err` with the request.
  if (apiError.status >= 500) response.err = error;
  response.status(apiError.status).json(apiError);
};
