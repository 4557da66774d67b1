import type {FastifyInstance} from 'fastify';
import {invalidInput} from './apiError.ts';

export const MAX_BODY_BYTES = 100 * 1024;
const MAX_BODY_DEPTH = 10;

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some(child => nestsDeeperThan(levels - 1, child)));

/** Fastify's JSON parser, with a limit on nesting, and an empty body read as no body. */
export const parseJsonBodies = (fastify: FastifyInstance): void => {
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => {
      if (text === '') return done(null, undefined);
      parse(request, text, (error, body) => {
        if (!nestsDeeperThan(MAX_BODY_DEPTH, body)) return done(error, body);
        done(invalidInput('', `JSON may nest at most ${MAX_BODY_DEPTH} levels`));
      });
    },
  );
  // Clients label a POST without a body in many ways; axios calls it a form.
  fastify.addContentTypeParser<string>('*', {parseAs: 'string'}, (_request, text, done) =>
    done(text === '' ? null : invalidInput('', 'Send the body as application/json')),
  );
};
