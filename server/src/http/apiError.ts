import {type ErrorCode, problem, type Problem, type ProblemFacts, SHOP_ERRORS} from '@patli/domain';
import type {ErrorReply, FieldIssue} from '@patli/domain/api';

/** An error that only operators can meet. `field` makes `details` one `FieldIssue`. */
export type OperatorError = {
  status: 400 | 409 | 413 | 422;
  code: string;
  message: string;
  field?: string;
};

type Details = (ProblemFacts & Record<string, unknown>) | object[];

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details?: Details;

  /** A shop error's `details` also fill the placeholders of its message. */
  constructor(kind: ErrorCode | OperatorError, details?: Details) {
    const {status, code, message, field} =
      typeof kind === 'string'
        ? {
            status: SHOP_ERRORS[kind][0],
            code: kind,
            message: problem(kind, Array.isArray(details) ? {} : details).message,
            field: undefined,
          }
        : kind;
    super(message);
    this.status = status;
    this.code = code;
    this.details = details ?? (field ? [{field, message} satisfies FieldIssue] : undefined);
  }

  static from({code, message, ...facts}: Problem): ApiError {
    return new ApiError(code, facts);
  }

  toReply(): ErrorReply {
    return {code: this.code, message: this.message, details: this.details};
  }
}

export const invalidInput = (field: string, message: string): ApiError =>
  new ApiError('invalid_input', [{field, message} satisfies FieldIssue]);

/** The value, or a 404. */
export const found = <Value>(value: Value | null | undefined): Value => {
  if (value == null) throw new ApiError('not_found');
  return value;
};
