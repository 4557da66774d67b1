import type {ErrorReply, FieldIssue} from '@patli/domain/api';
import {isMessageKey, type MessageKey} from '../i18n/messages';

const messageOf = (code: string): MessageKey => {
  const key = `errors.${code}`;
  return isMessageKey(key) ? key : 'errors.internal';
};

/** react-admin shows `root.serverError` in a toast, and each other entry beside its field. */
type FormErrors = Record<string, MessageKey> | {root: {serverError: MessageKey}};

const toFormErrors = (details: unknown, message: MessageKey): FormErrors => {
  const issues: Partial<FieldIssue>[] = Array.isArray(details) ? details : [];
  const fieldNames = issues.flatMap(({field}) => field?.split('.')[0] || []);
  return fieldNames.length > 0
    ? Object.fromEntries(fieldNames.map(name => [name, message]))
    : {root: {serverError: message}};
};

export class ApiError extends Error {
  declare readonly message: MessageKey;
  readonly code: string;
  readonly details: unknown;
  /** Without `body.errors`, a form counts a failed submit as saved and stops guarding its input. */
  readonly body: {errors: FormErrors};

  constructor({code, details}: Omit<ErrorReply, 'message'>) {
    super(messageOf(code));
    this.code = code;
    this.details = details;
    this.body = {errors: toFormErrors(details, this.message)};
  }
}

export const errorKey = (error: unknown): MessageKey =>
  error instanceof ApiError ? error.message : 'errors.internal';

export const hasErrorCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;
