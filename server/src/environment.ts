import {existsSync} from 'node:fs';
import {z} from 'zod';
import {StartupError} from './startupError.ts';

export type Environment = Record<string, string | undefined>;

/** The process's variables, with those of `.env` filling the gaps. Blank ones count as unset. */
export const loadEnvironment = (): Environment => {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
};

export const commaList = z
  .string()
  .transform(text => text.split(',').flatMap(item => item.trim() || []));

export const parseEnvironment = <Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> => {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({path, message}) => `  ${String(path[0])}: ${message}`);
  throw new StartupError(['Correct these in the environment or in .env:', ...lines].join('\n'));
};
