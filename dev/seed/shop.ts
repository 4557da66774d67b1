import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {EntityManager} from 'typeorm';
import type {UserEntity} from '../../server/src/accounts/user.entity.ts';
import {Database} from '../../server/src/database/database.service.ts';
import {SessionsService} from '../../server/src/sessions/sessions.service.ts';

export type Send = <Reply>(
  method: 'POST' | 'PATCH',
  url: string,
  payload?: object,
  headers?: Record<string, string>,
) => Promise<Reply>;

/** A step reads the tables to learn what is missing, and adds it through the API as an operator. */
export type Shop = {app: NestFastifyApplication; tables: EntityManager; now: number; send: Send};

/** Calls the API in-process, and throws on any refusal. */
export const sender =
  (app: NestFastifyApplication, token?: string): Send =>
  async (method, url, payload, headers) => {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: {...headers, ...(token && {authorization: `Bearer ${token}`})},
    });
    if (reply.statusCode >= 400) {
      throw new Error(`The seed's ${method} ${url} got ${reply.statusCode}: ${reply.body}`);
    }
    return reply.json();
  };

/** Works in a session of the user's own, which needs no password: someone may have changed it. */
export const actAs = async (
  app: NestFastifyApplication,
  user: UserEntity,
  work: (send: Send) => Promise<void>,
): Promise<void> => {
  const database = app.get(Database);
  const sessions = app.get(SessionsService);
  const {token} = await sessions.start(database, user);
  const {sessionId} = (await sessions.findCaller(token))!;
  try {
    await work(sender(app, token));
  } finally {
    await database.transaction(tx => sessions.end(tx, {id: sessionId}));
  }
};

export const fileForm = (file: File): FormData => {
  const form = new FormData();
  form.append('file', file);
  return form;
};
