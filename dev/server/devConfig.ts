import {type Config, readConfig} from '../../server/src/config.ts';
import {type Environment, loadEnvironment} from '../../server/src/environment.ts';
import {devDatabaseUrl} from './databases.ts';

const PLENTY = '100000000';

/** High enough for load tests. */
export const GENEROUS_RATE_LIMITS = {
  RATE_REQUESTS_PER_ADDRESS: PLENTY,
  RATE_REQUESTS_PER_SESSION: PLENTY,
  RATE_SIGN_INS_PER_ADDRESS: PLENTY,
  RATE_GUESSES_PER_ACCOUNT: PLENTY,
  RATE_RESETS_PER_ACCOUNT: PLENTY,
};

const LOOPBACK_ORIGINS = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export const readDevConfig = (overrides: Environment): Config => {
  const config = readConfig({
    ...GENEROUS_RATE_LIMITS,
    DATABASE_URL: devDatabaseUrl(),
    LOG_LEVEL: 'warn',
    ...loadEnvironment(),
    ...overrides,
  });
  return {...config, corsOrigins: [LOOPBACK_ORIGINS, ...config.corsOrigins]};
};
