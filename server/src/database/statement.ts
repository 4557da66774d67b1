import {hash} from 'node:crypto';
import type {ClientBase, Pool} from 'pg';

/** SQL that each connection parses and plans once. `row` only carries the type. */
export type Statement<Row> = {name: string; text: string; row?: Row};

export const statement = <Row = never>(text: string): Statement<Row> => ({
  name: hash('sha256', text, 'base64url'),
  text,
});

export type RunStatement = <Row>(statement: Statement<Row>, values?: unknown[]) => Promise<Row[]>;

export const queryOn =
  (connection: Pool | ClientBase): RunStatement =>
  async ({name, text}, values) =>
    (await connection.query({name, text, values})).rows;
