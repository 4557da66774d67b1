import {expect, test} from 'vitest';
import {asNestLogger, createLogger} from '../../src/logging.ts';
import {useServer} from '../support/server.ts';

const server = useServer();

test.each([
  ['22P02', 'SELECT $1::uuid'],
  ['23514', 'INSERT INTO users (email, created_at) VALUES ($1, now())'],
])('the database error %s is logged without the values in it', async (code, sql) => {
  const error = await server.database.manager.query(sql, ['Ximena@example.com']).catch(e => e);
  const lines = [];
  const logger = asNestLogger(createLogger('error', {write: line => lines.push(line)}));
  logger.error('A request failed', error, 'Filter');

  expect(JSON.parse(lines[0])).toMatchObject({
    msg: 'A request failed',
    context: 'Filter',
    err: {code},
  });
  expect(lines[0]).not.toContain('Ximena');
});
