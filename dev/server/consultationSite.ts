import {readFile} from 'node:fs/promises';
import type {FastifyInstance} from 'fastify';
import {type EntityManager, Like} from 'typeorm';
import {ShopDetailsEntity} from '../../server/src/settings/shopDetails.entity.ts';
import {sendFramedPage} from './framedPage.ts';

export const CONSULTATION_PATH = '/dev/consultation';

export const consultationSite = {
  routes: (fastify: FastifyInstance): void => {
    fastify.get(CONSULTATION_PATH, async (_request, reply) =>
      sendFramedPage(
        reply,
        await readFile(new URL('consultationSite.html', import.meta.url), 'utf8'),
      ),
    );
  },

  /** Follows the server to its port of the day. An address that an operator chose stays. */
  pointSettingAt: async (manager: EntityManager, serverUrl: string): Promise<void> => {
    await manager.update(
      ShopDetailsEntity,
      {consultationUrl: Like(`%${CONSULTATION_PATH}`)},
      {consultationUrl: serverUrl + CONSULTATION_PATH},
    );
  },
};
