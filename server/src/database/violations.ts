import {Reflector} from '@nestjs/core';
import type {ErrorCode} from '@patli/domain';
import type {DataSource} from 'typeorm';
import {ApiError, type OperatorError} from '../http/apiError.ts';
import {postgresError} from './databaseErrors.ts';

type Explanations = Record<string, ErrorCode | OperatorError>;

/** On an entity: what a caller is told when a write breaks each named constraint. */
export const Violations = Reflector.createDecorator<Explanations>();

const BY_SQL_STATE: Explanations = {
  23503: {status: 422, code: 'bad_reference', message: 'A related record is missing or in use'},
  23505: {status: 409, code: 'duplicate', message: 'That record already exists'},
  23514: {status: 422, code: 'rule_broken', message: 'These values are not allowed together'},
};

export const explainViolation = (dataSource: DataSource, error: unknown): ApiError | null => {
  const {code, constraint} = postgresError(error) ?? {};
  if (!code || !constraint) return null;
  // The account was deleted while this request was under way.
  if (constraint.endsWith('_user_id_fkey')) return new ApiError('no_session');
  const declared = dataSource.entityMetadatas
    .map(({target}): Explanations | undefined =>
      typeof target === 'function' ? Reflect.getMetadata(Violations.KEY, target) : undefined,
    )
    .find(explanations => explanations?.[constraint]);
  const explanation = declared?.[constraint] ?? BY_SQL_STATE[code];
  return explanation ? new ApiError(explanation) : null;
};
