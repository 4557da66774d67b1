import {StartupError} from '../startupError.ts';
import {isOutage, postgresError} from './databaseErrors.ts';

const SET_URL =
  'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment or in .env';

/** Turns a failure to open a database into what to do about it. Other errors come back unchanged. */
export const withConnectionAdvice = (error: unknown, databaseUrl: string): unknown => {
  const {host, username, pathname} = new URL(databaseUrl);
  const name = pathname.slice(1);
  const refusal = postgresError(error);
  if (refusal?.code?.startsWith('28') || (error instanceof Error && /^SASL/.test(error.message))) {
    return new StartupError(
      `PostgreSQL at ${host} refused the login of "${username}": ${SET_URL}.`,
    );
  }
  if (refusal?.code === '3D000') {
    return new StartupError(
      `The database "${name}" does not exist. As a PostgreSQL superuser, run:\n` +
        `  CREATE DATABASE "${name}" OWNER "${username}";`,
    );
  }
  if (refusal?.code === '42501') {
    const grant =
      refusal.routine === 'createdb'
        ? `ALTER ROLE "${username}" CREATEDB;`
        : `ALTER DATABASE "${name}" OWNER TO "${username}";`;
    return new StartupError(
      `PostgreSQL says: ${refusal.message}. As a superuser, run:\n  ${grant}`,
    );
  }
  if (!isOutage(error)) return error;
  return new StartupError(
    refusal
      ? `PostgreSQL at ${host} takes no connection now: ${refusal.message}.`
      : `No PostgreSQL server answers at ${host}. Start yours, or ${SET_URL}.`,
  );
};
