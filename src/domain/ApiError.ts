import type { ErrorCode } from '../networking/generated/server';
import type { LocalErrorCode } from '../networking/generated/station';

/** Failures that the app detects itself. */
type ClientErrorCode =
  | 'timeout'
  | 'network_unreachable'
  | 'response_invalid'
  | 'direct_mode'
  | 'command_timeout';

export type ApiErrorCode = ErrorCode | LocalErrorCode | ClientErrorCode;

/** The error of every failed request or command, to the server or to a station. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`Request failed with code ${code}`);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
