import {StartupError} from '../startupError.ts';
import {isOutage, postgresError} from './databaseErrors.ts';

const URL_SETTING =
  'DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment or in .env';

/** Converts a connection or permission error to a `StartupError`. Returns other errors unchanged. */
export const withConnectionAdvice = (error: unknown, databaseUrl: string): unknown => {
  if (!(error instanceof Error)) return error;
  const url = new URL(databaseUrl);
  const {username, pathname} = url;
  const host = url.searchParams.get('host') ?? url.host;
  const name = pathname.slice(1);
  const refusal = postgresError(error);
  if (refusal?.code?.startsWith('28') || error.message.startsWith('SASL')) {
    return new StartupError(
      `PostgreSQL at ${host} refused the login of "${username}" (${error.message}).\nSet ${URL_SETTING}.`,
    );
  }
  if (!refusal && /SSL|certificate/.test(error.message)) {
    return new StartupError(
      `TLS to PostgreSQL at ${host} failed (${error.message}).\nCorrect sslmode or sslrootcert in DATABASE_URL.`,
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
      : `No PostgreSQL server answers at ${host}. Start yours, or set ${URL_SETTING}.`,
  );
};
