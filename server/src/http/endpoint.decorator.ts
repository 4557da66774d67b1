import {applyDecorators, HttpCode} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiBearerAuth, ApiExtension, ApiResponse, ApiSecurity} from '@nestjs/swagger';
import type {z} from 'zod';

/** `public` never looks at the session. `optional` takes guests, but refuses a dead token. */
export type AccessLevel = 'public' | 'optional' | 'signedIn' | 'operator';

export const Access = Reflector.createDecorator<AccessLevel>();

/**
 * Declares who may call a route and what it answers: a schema for JSON, a media type for a file,
 * or nothing for 204. A route without this decorator is refused.
 */
export const Endpoint = (
  access: AccessLevel,
  reply?: z.ZodType | `${string}/${string}`,
  status = reply ? 200 : 204,
): MethodDecorator =>
  applyDecorators(
    Access(access),
    HttpCode(status),
    ApiExtension('x-access', access),
    ApiResponse(
      typeof reply === 'string'
        ? {status, content: {[reply]: {schema: {type: 'string', format: 'binary'}}}}
        : {status, standardSchema: reply},
    ),
    ...(access === 'public' ? [] : [ApiBearerAuth()]),
    ...(access === 'optional' ? [ApiSecurity({})] : []),
  );
