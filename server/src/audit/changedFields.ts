import {isDeepStrictEqual} from 'node:util';
import type {AuditEntry} from '@patli/domain/api';

export const changedFields = (before: object, after: object): AuditEntry['changes'] => {
  const previous = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after)
      .map(([field, to]) => [field, {from: previous.get(field) ?? null, to}] as const)
      .filter(([, {from, to}]) => to !== undefined && !isDeepStrictEqual(from, to)),
  );
};
