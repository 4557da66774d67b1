import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

const PATH = '/backoffice';
const BUILD = fileURLToPath(new URL('../../../backoffice/dist', import.meta.url));

export const serveBackOffice = (fastify: FastifyInstance): void => {
  fastify.get('/', (_request, reply) => reply.redirect(`${PATH}/`));
  fastify.register(fastifyStatic, {
    root: BUILD,
    prefix: PATH,
    redirect: true,
    cacheControl: false,
    // Vite puts a hash of each asset's content in its name.
    setHeaders: (reply, file) => {
      const hashed = /[\\/]assets[\\/][^\\/]+$/.test(file);
      reply.header('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
};
