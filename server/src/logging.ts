import type {LoggerService} from '@nestjs/common';
import {type DestinationStream, type Level, type LevelWithSilent, type Logger, pino} from 'pino';
import {isDataException} from './database/databaseErrors.ts';

// Only these fields are kept: a database error also carries the query's values and the failing row.
const describeError = (error: Error & {code?: string}) => ({
  type: error.name,
  code: error.code,
  message: isDataException(error) ? undefined : error.message,
  stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
});

export const createLogger = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino(
    {level, timestamp: pino.stdTimeFunctions.isoTime, serializers: {err: describeError}},
    destination,
  );

// Nest announces every module and route as it starts.
const START_UP_CHATTER = new Set<unknown>(['InstanceLoader', 'RoutesResolver', 'RouterExplorer']);

/** Sends what is written to Nest's `Logger` to pino. Nest passes the logger's name last. */
export const asNestLogger = (logger: Logger): LoggerService => {
  const writer =
    (level: Level) =>
    (...parts: unknown[]): void => {
      const [message] = parts;
      const context = parts.slice(1).findLast(part => typeof part === 'string');
      const err = parts.find(part => part instanceof Error);
      const isChatter = level === 'info' && START_UP_CHATTER.has(context);
      logger[isChatter ? 'debug' : level](
        {context, err},
        typeof message === 'string' ? message : 'Failed',
      );
    };
  return {
    debug: writer('debug'),
    log: writer('info'),
    warn: writer('warn'),
    error: writer('error'),
    fatal: writer('fatal'),
  };
};
