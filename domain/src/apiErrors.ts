/** Every error that the API answers as `{error: {code, message}}`, by code. */
export const API_ERRORS = {
  invalid_request: { status: 400, message: 'The request is not valid.' },
  invalid_code: { status: 400, message: 'That code is wrong or has expired.' },
  invalid_credentials: { status: 401, message: 'Wrong e-mail or password.' },
  unauthorized: { status: 401, message: 'Your session has ended. Sign in again.' },
  account_deleted: { status: 401, message: 'This account was deleted.' },
  wrong_password: { status: 403, message: 'That isn’t your current password.' },
  not_found: { status: 404, message: 'Not found.' },
  email_taken: { status: 409, message: 'This e-mail already has an account.' },
  too_large: { status: 413, message: 'The request is too large.' },
  quota_exceeded: { status: 413, message: 'Your photo storage on the server is full.' },
  invalid_photo: { status: 415, message: 'The file is not a complete JPEG image.' },
  reset_unavailable: {
    status: 409,
    message: 'This server can’t reset passwords. Ask whoever runs it for help.',
  },
  rate_limited: { status: 429, message: 'Too many attempts. Try again later.' },
  internal: { status: 500, message: 'The server failed to handle the request.' },
  unavailable: { status: 503, message: 'The server cannot reach its database.' },
} as const;

export type ErrorCode = keyof typeof API_ERRORS;

/** An error answer of the API: thrown by the server to send it, and by the client on receipt. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = API_ERRORS[code].message,
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = API_ERRORS[code].status;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message } };
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
