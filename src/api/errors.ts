import type { Schemas } from '../types/api';

/** A serialisable failure. `status` is null when no answer came from our server. */
export type Failure = Schemas['ErrorResponse'] & { status: number | null };

export class AppError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.name = 'AppError';
    this.failure = failure;
  }
}

const CONNECTION_FAILURE_CODES = [
  'network_error',
  'timeout',
  'unexpected_response',
] as const;

type LocalErrorCode =
  | (typeof CONNECTION_FAILURE_CODES)[number]
  | 'export_interrupted'
  | 'photo_too_large'
  | 'photo_unreadable'
  | 'session_ended'
  | 'share_failed'
  | 'storage_failed';

export function createLocalError(
  code: LocalErrorCode,
  message: string,
): AppError {
  return new AppError({ status: null, code, message });
}

/** Converts a thrown value, or the `error` of an RTK Query result. */
export function convertToFailure(error: unknown): Failure {
  if (error instanceof AppError) {
    return error.failure;
  }
  if (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'status' in error
  ) {
    return error as Failure;
  }
  return { status: null, code: 'unknown', message: String(error) };
}

export function isConnectionFailure(failure: Failure): boolean {
  return CONNECTION_FAILURE_CODES.some(code => code === failure.code);
}

/** Returns true if the same request can succeed later without a change. */
export function isTransientFailure({ status, code }: Failure): boolean {
  if (status === null) {
    return code !== 'photo_unreadable';
  }
  return status === 401 || status === 408 || status === 429 || status >= 500;
}

/** A rejection handler for a write whose value is also in memory, so that a full disk stops nothing else. */
export function ignoreStorageFailure(error: unknown): void {
  if (convertToFailure(error).code !== 'storage_failed') {
    throw error;
  }
}
