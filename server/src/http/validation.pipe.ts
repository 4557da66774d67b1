import {type ArgumentMetadata, StandardSchemaValidationPipe} from '@nestjs/common';
import type {FieldIssue} from '@patli/domain/api';
import {ApiError} from './apiError.ts';

const MAX_ISSUES = 20;

const withoutBlanks = (query: unknown): unknown => {
  if (typeof query !== 'object' || query === null || Array.isArray(query))
    return query || undefined;
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
};

/** Checks every parameter that names a `schema`. A blank query value counts as absent. */
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      validateCustomDecorators: true,
      exceptionFactory: issues =>
        new ApiError(
          'invalid_input',
          issues
            .slice(0, MAX_ISSUES)
            .map(({path = [], message}): FieldIssue => ({field: path.join('.'), message})),
        ),
    });
  }

  override transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    const given = metadata.type === 'query' ? (withoutBlanks(value) as Value) : value;
    return super.transform(given, metadata);
  }
}
