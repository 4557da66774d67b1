import {z} from 'zod';
import {invalidInput} from '../../server/src/http/apiError.ts';

/** Validation for /dev routes, which are plain Fastify routes outside Nest's pipe. */
export const parseInput = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> => {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidInput('', z.prettifyError(result.error));
  return result.data;
};
