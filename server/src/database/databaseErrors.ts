import {DatabaseError} from 'pg';
import {
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';

/** PostgreSQL's own error, whether it came through TypeORM or from a prepared statement. */
export const postgresError = (error: unknown): DatabaseError | null => {
  const cause: unknown = error instanceof QueryFailedError ? error.driverError : error;
  return cause instanceof DatabaseError ? cause : null;
};

const sqlState = (error: unknown): string => postgresError(error)?.code ?? '';

export const isDeadlock = (error: unknown): boolean => sqlState(error) === '40P01';

/** A value that its column cannot hold. The message quotes the value. */
export const isDataException = (error: unknown): boolean => sqlState(error).startsWith('22');

// Connection failures, exhausted resources, shutdowns and timeouts, and a standby after a failover.
const OUTAGE_STATES = /^(08|53|57|25006)/;
const NETWORK_CODES = /^E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)/;
// node-postgres gives these no code.
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export const isOutage = (error: unknown): boolean =>
  error instanceof QueryRunnerAlreadyReleasedError ||
  error instanceof QueryRunnerProviderAlreadyReleasedError ||
  OUTAGE_STATES.test(sqlState(error)) ||
  (error instanceof Error &&
    (DRIVER_MESSAGES.test(error.message) ||
      // A stopped server's Unix socket gives ENOENT.
      ('syscall' in error && error.syscall === 'connect') ||
      ('code' in error && NETWORK_CODES.test(String(error.code)))));
