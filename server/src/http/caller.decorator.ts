import {createParamDecorator} from '@nestjs/common';
import type {Role} from '@patli/domain/api';
import type {FastifyRequest} from 'fastify';

export type Caller = {
  id: string;
  sessionId: string;
  role: Role;
  isMember: boolean;
  email: string;
};

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only interfaces merge
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Who is calling. Null for a guest on an `optional` route. */
export const CurrentCaller = createParamDecorator(
  (_data, context) => context.getArgByIndex<FastifyRequest>(0).caller,
);
