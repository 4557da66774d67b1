import type {LevelWithSilent} from 'pino';
import {z} from 'zod';
import {commaList, type Environment, parseEnvironment} from './environment.ts';

export abstract class Config {
  abstract databaseUrl: string;
  abstract databasePoolSize: number;
  abstract host: string;
  abstract port: number;
  abstract logLevel: LevelWithSilent;
  abstract trustedProxies: string[];
  abstract corsOrigins: (string | RegExp)[];
  abstract rateLimits: {
    requestsPerAddress: number;
    requestsPerSession: number;
    signInsPerAddress: number;
    guessesPerAccount: number;
    resetsPerAccount: number;
  };
}

const count = (fallback: number) =>
  z.coerce.number('must be a whole number above 0').int().min(1).default(fallback);

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list addresses, CIDR ranges, "loopback" or "uniquelocal"',
);

const origin = z
  .url({protocol: /^https?$/, error: 'must list origins such as https://shop.example.com'})
  .transform(url => new URL(url).origin);

const databaseUrl = z
  .url({
    protocol: /^postgres(ql)?$/,
    abort: true,
    error:
      'must be a URL such as postgres://user:password@host:5432/patli, with the password percent-encoded',
  })
  .refine(url => new URL(url).pathname.length > 1, 'must end with a database name, such as /patli');

const variablesSchema = z.object({
  DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: z.coerce.number('must be a whole number, 4 or more').int().min(4).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: commaList.pipe(z.array(proxy)).default([]),
  CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  RATE_REQUESTS_PER_ADDRESS: count(12_000),
  RATE_REQUESTS_PER_SESSION: count(600),
  RATE_SIGN_INS_PER_ADDRESS: count(600),
  RATE_GUESSES_PER_ACCOUNT: count(10),
  RATE_RESETS_PER_ACCOUNT: count(3),
});

export const readConfig = (environment: Environment): Config => {
  const variables = parseEnvironment(variablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    corsOrigins: variables.CORS_ORIGINS,
    rateLimits: {
      requestsPerAddress: variables.RATE_REQUESTS_PER_ADDRESS,
      requestsPerSession: variables.RATE_REQUESTS_PER_SESSION,
      signInsPerAddress: variables.RATE_SIGN_INS_PER_ADDRESS,
      guessesPerAccount: variables.RATE_GUESSES_PER_ACCOUNT,
      resetsPerAccount: variables.RATE_RESETS_PER_ACCOUNT,
    },
  };
};
