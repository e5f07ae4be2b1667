import type { ErrorBody, ErrorCode } from './types';

/** The contract's codes, plus the two failures that have no response. */
type ApiErrorCode = ErrorCode | 'network' | 'timeout';

export interface ErrorDescription {
  code: ApiErrorCode | 'unknown';
  title: string;
  message: string;
  /** Whether the same request can succeed if it is sent again now. */
  isRetryable: boolean;
}

interface ApiErrorDetails {
  status?: number;
  body?: ErrorBody;
  cause?: unknown;
}

/** A failed API request. `message` is technical; `describeError` gives the text for the screen. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly body?: ErrorBody;

  constructor(code: ApiErrorCode, message: string, { status, body, cause }: ApiErrorDetails = {}) {
    super(message, { cause });
    this.code = code;
    this.status = status;
    this.body = body;
  }
}

const SERVER_FAULT_MESSAGE = "It's on our side. Try again in a moment.";

const DESCRIPTIONS: Record<ErrorDescription['code'], Omit<ErrorDescription, 'code'>> = {
  network: {
    title: "Can't reach Thumbstamp",
    message: 'Check your connection, then try again.',
    isRetryable: true,
  },
  timeout: {
    title: 'That took too long',
    message: 'Your connection may be slow. Try again.',
    isRetryable: true,
  },
  invalid_request: {
    title: "That didn't go through",
    message: 'Check what you entered, then try again.',
    isRetryable: false,
  },
  unauthorized: {
    title: "You've been signed out",
    message: 'Sign in again to pick up where you left off.',
    isRetryable: false,
  },
  invalid_code: {
    title: 'Wrong or expired code',
    message: 'Check the latest email, or send a new code.',
    isRetryable: false,
  },
  email_unverified: {
    title: "That email isn't verified",
    message: 'Use an emailed code instead.',
    isRetryable: false,
  },
  quota_exceeded: {
    title: "You've used your allowance",
    message: 'Upgrade your plan, or wait until it resets.',
    isRetryable: false,
  },
  pro_required: {
    title: 'This needs Pro',
    message: 'Upgrade to Pro to use it.',
    isRetryable: false,
  },
  not_found: {
    title: "We couldn't find that",
    message: 'It may have been deleted.',
    isRetryable: false,
  },
  conflict: {
    title: "That can't be done right now",
    message: 'Something changed in the meantime. Go back and try again.',
    isRetryable: false,
  },
  payload_too_large: {
    title: 'That image is too large',
    message: 'Choose a smaller one.',
    isRetryable: false,
  },
  unsupported_image: {
    title: "We can't read that image",
    message: 'Choose a JPG, PNG or WebP image.',
    isRetryable: false,
  },
  ai_refused: {
    title: "The AI couldn't do this one",
    message: "Couldn't create this image — try a different title or style.",
    isRetryable: false,
  },
  rate_limited: {
    title: 'Too many tries',
    message: 'Wait a little while, then try again.',
    isRetryable: false,
  },
  ai_unavailable: {
    title: "The AI isn't available",
    message: SERVER_FAULT_MESSAGE,
    isRetryable: true,
  },
  ai_timeout: {
    title: 'That took too long',
    message: "The AI didn't answer in time. Try again.",
    isRetryable: true,
  },
  service_unavailable: {
    title: 'Thumbstamp is having trouble',
    message: SERVER_FAULT_MESSAGE,
    isRetryable: true,
  },
  internal: {
    title: 'Something went wrong',
    message: SERVER_FAULT_MESSAGE,
    isRetryable: true,
  },
  unknown: {
    title: 'Something went wrong',
    message: 'Please try again.',
    isRetryable: true,
  },
};

function isErrorBody(body: unknown): body is ErrorBody {
  const { code, message } = Object(body);
  return typeof message === 'string' && Object.hasOwn(DESCRIPTIONS, code);
}

/** Converts a non-2xx response to an ApiError. A proxy's error page has no contract body. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    return new ApiError(body.code, body.message, { status, body });
  }
  const code = status === 413 ? 'payload_too_large' : 'service_unavailable';
  return new ApiError(code, `response with status ${status} has no error body`, { status });
}

export function getErrorCode(error: unknown): ErrorDescription['code'] {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** Returns the text that the user sees for any thrown value. */
export function describeError(error: unknown): ErrorDescription {
  const code = getErrorCode(error);
  return { code, ...DESCRIPTIONS[code] };
}
