import {emailField} from '@patli/domain/api';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {Mail, Mailer} from '../../server/src/mail/mailer.ts';
import {parseInput} from './parseInput.ts';

const KEPT_MAILS = 1000;

const querySchema = z.object({to: emailField.or(z.literal('')).optional()});

/** Keeps mail in memory, newest first, in place of sending it. */
export const createOutbox = (): {mailer: Mailer; routes: (fastify: FastifyInstance) => void} => {
  let mails: Mail[] = [];
  return {
    mailer: {
      send: async mail => {
        mails = [mail, ...mails].slice(0, KEPT_MAILS);
      },
    },
    routes: fastify =>
      fastify.get('/dev/outbox', async request => {
        const {to} = parseInput(querySchema, request.query);
        return {items: mails.filter(mail => !to || mail.to === to)};
      }),
  };
};
