import {instantField} from '@patli/domain/api';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {Clock} from '../../server/src/clock.ts';
import {parseInput} from './parseInput.ts';

const DECADE_MS = 3650 * 86_400_000;

const changeSchema = z.object({
  now: instantField.optional(),
  advanceMs: z.int().min(-DECADE_MS).max(DECADE_MS).optional(),
});

/** A clock that can be moved, and keeps running from wherever it is put. */
export const createDevClock = (
  startAt: string | undefined,
  onMoved: (ms: number) => Promise<void>,
): Clock & {routes: (fastify: FastifyInstance) => void} => {
  let offset = startAt ? Date.parse(startAt) - Date.now() : 0;
  const now = (): number => Date.now() + offset;
  return {
    now,
    routes: fastify =>
      fastify.post('/dev/clock', async request => {
        const change = parseInput(changeSchema, request.body ?? {});
        const before = offset;
        if (change.now) offset = Date.parse(change.now) - Date.now();
        else offset = change.advanceMs === undefined ? 0 : offset + change.advanceMs;
        await onMoved(offset - before);
        return {now: new Date(now()).toISOString()};
      }),
  };
};
