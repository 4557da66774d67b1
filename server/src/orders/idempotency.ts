import {hash} from 'node:crypto';
import {createParamDecorator} from '@nestjs/common';
import {ApiHeader} from '@nestjs/swagger';
import {idempotencyKeySchema} from '@patli/domain/api';
import type {FastifyRequest} from 'fastify';
import {ApiError, invalidInput} from '../http/index.ts';

const HEADER = 'Idempotency-Key';

/** A request's key, and a digest of what it asks for. */
export type Attempt = {key: string; requestHash: string};

/** `body` has been through its schema, which puts its fields in one order. */
export const attemptOf = (key: string, body: object): Attempt => ({
  key,
  requestHash: hash('sha256', JSON.stringify(body), 'base64url'),
});

export const assertSameRequest = (attempt: Attempt, earlier: {requestHash: string}): void => {
  if (attempt.requestHash !== earlier.requestHash) throw new ApiError('idempotency_mismatch');
};

export const Idempotent = (): MethodDecorator =>
  ApiHeader({name: HEADER, required: true, description: 'Sending it again repeats nothing'});

export const IdempotencyKey = createParamDecorator((_data, context) => {
  const {headers} = context.getArgByIndex<FastifyRequest>(0);
  const {data, error} = idempotencyKeySchema.safeParse(headers['idempotency-key']);
  if (error) throw invalidInput(HEADER, error.issues[0]!.message);
  return data;
});
