const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** A failed API call. `message` is fit to show to the user. `status` is undefined with no response. */
export default class ApiError extends Error {
  constructor({ status, code, message, fieldErrors = {}, retryAfterSeconds }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** True when repeating the same request cannot succeed. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(this.status);
  }

  static createTimeout() {
    return new ApiError({ code: 'timeout', message: 'That took too long. Check your connection and try again' });
  }

  static fromAxiosError({ code, response }) {
    if (TIMEOUT_CODES.includes(code)) return ApiError.createTimeout();
    if (!response) {
      return new ApiError({ code: 'unreachable', message: "Couldn't reach Thikana. Check your connection" });
    }
    return new ApiError({
      status: response.status,
      code: response.data?.code,
      message: response.data?.message ?? 'Thikana is not answering right now. Please try again',
      fieldErrors: response.data?.fieldErrors,
      retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    });
  }
}
