import type {FastifyReply} from 'fastify';

/** A page that the browser preview shows in a frame, from another origin. */
export const sendFramedPage = (reply: FastifyReply, html: string): FastifyReply => {
  reply.raw.removeHeader('x-frame-options');
  reply.raw.removeHeader('content-security-policy');
  return reply.type('text/html; charset=utf-8').send(html);
};
