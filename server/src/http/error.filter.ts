import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {DataSource} from 'typeorm';
import {isDataException, isDeadlock, isOutage} from '../database/databaseErrors.ts';
import {explainViolation} from '../database/violations.ts';
import {ApiError, invalidInput} from './apiError.ts';

/** What Nest and Fastify refuse before a route runs. */
const fromFramework = (error: HttpException): ApiError => {
  const status = error.getStatus();
  if (status === 403 || status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('too_large');
  return invalidInput('', error.message);
};

export const sendError = (reply: FastifyReply, error: ApiError): void => {
  if (error.details && 'retryAfterSeconds' in error.details) {
    reply.header('Retry-After', error.details.retryAfterSeconds);
  }
  reply
    .status(error.status)
    .type('application/json')
    .header('Cache-Control', 'no-store')
    .send(error.toReply());
};

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  constructor(private readonly dataSource: DataSource) {}

  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse(), this.explain(error));
  }

  private explain(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof HttpException && error.getStatus() < 500) return fromFramework(error);
    const violation = explainViolation(this.dataSource, error);
    if (violation) return violation;
    if (isOutage(error) || isDeadlock(error)) {
      this.logger.warn('The database is unavailable', error);
      return new ApiError('unavailable');
    }
    this.logger.error('A request failed', error);
    return isDataException(error)
      ? invalidInput('', 'A value is outside the range that can be stored')
      : new ApiError('internal');
  }
}
