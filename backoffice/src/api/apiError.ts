import type {ErrorReply, FieldIssue} from '@patli/domain/api';
import {isMessageKey, type MessageKey} from '../i18n/messages';

const messageOf = (code: string): MessageKey => {
  const key = `errors.${code}`;
  return isMessageKey(key) ? key : 'errors.internal';
};

/** `message` and `body.errors` are where react-admin looks for a toast and for field errors. */
export class ApiError extends Error {
  declare readonly message: MessageKey;
  readonly code: string;
  readonly details: unknown;
  readonly body: {errors?: Record<string, MessageKey>} = {};

  constructor({code, details}: Omit<ErrorReply, 'message'>) {
    super(messageOf(code));
    this.code = code;
    this.details = details;
    const issues: Partial<FieldIssue>[] = Array.isArray(details) ? details : [];
    for (const {field} of issues) {
      if (field) this.body.errors = {...this.body.errors, [field.split('.')[0]!]: this.message};
    }
  }
}

export const errorKey = (error: unknown): MessageKey =>
  error instanceof ApiError ? error.message : 'errors.internal';

export const hasErrorCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;
