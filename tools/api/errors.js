const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `message` is in the owner's words. `status` is 0 without a response. */
export class ApiError extends Error {
  constructor({
    status = 0,
    code = 'unknown',
    message = DEFAULT_MESSAGE,
    fields = {},
  }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** Whether the same request may succeed later. */
  get isTransient() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export const createOfflineError = () =>
  new ApiError({
    code: 'offline',
    message: "You're offline. Check your connection and try again.",
  });

export const createTimeoutError = () =>
  new ApiError({
    code: 'timeout',
    message: 'This is taking longer than usual. Please try again.',
  });

/** Returns text for the owner. Other errors' messages are for programmers. */
export const getErrorMessage = error =>
  error instanceof ApiError ? error.message : DEFAULT_MESSAGE;
