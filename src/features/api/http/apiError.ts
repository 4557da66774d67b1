import {type ErrorCode, SHOP_ERRORS} from '@patli/domain';
import type {ErrorReply} from '@patli/domain/api';
import {AxiosError} from 'axios';

export type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details?: unknown,
  ) {
    super(code);
    this.name = 'ApiError';
  }
}

export const hasErrorCode = (error: unknown, ...codes: ApiErrorCode[]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

/** The server gave no verdict, so the request may or may not have taken effect. */
export const isUnanswered = (error: unknown): boolean =>
  hasErrorCode(error, 'offline', 'timeout', 'internal', 'unavailable');

export const toApiError = ({response, code}: AxiosError<Partial<ErrorReply> | null>): ApiError => {
  if (!response) return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  const reply = response.data;
  // A proxy's error page carries no code of ours.
  return reply?.code && reply.code in SHOP_ERRORS
    ? new ApiError(reply.code as ErrorCode, reply.details)
    : new ApiError('unavailable');
};
