import pg from 'pg';

export type LedgerEntry = {id: string; captured: boolean; refunded: boolean; amountCents: number};

export type Ledger = {
  /** False when the charge was already recorded, in which case nothing changes. */
  record: (entry: Omit<LedgerEntry, 'refunded'> & {orderId: string}) => Promise<boolean>;
  find: (id: string) => Promise<LedgerEntry | undefined>;
  /** False when there is no such capture. */
  refund: (id: string) => Promise<boolean>;
  capturesOf: (orderId: string) => Promise<LedgerEntry[]>;
  close: () => Promise<void>;
};

// The lock lets two servers start at once.
const CREATE = `
  SELECT pg_advisory_xact_lock(hashtext('card_stand_in'));
  CREATE SCHEMA IF NOT EXISTS card_stand_in;
  CREATE TABLE IF NOT EXISTS card_stand_in.charges (
    id text PRIMARY KEY,
    order_id text NOT NULL,
    amount_cents integer NOT NULL,
    captured boolean NOT NULL,
    refunded boolean NOT NULL DEFAULT false
  )`;

const ENTRIES =
  'SELECT id, captured, refunded, amount_cents AS "amountCents" FROM card_stand_in.charges';

/** Has a schema and connections of its own, so that it outlives a server as a processor would. */
export const openLedger = async (databaseUrl: string): Promise<Ledger> => {
  const pool = new pg.Pool({connectionString: databaseUrl, max: 2});
  pool.on('error', error => console.warn(`Card ledger: ${error.message}`));
  await pool.query(CREATE);
  const changes = async (sql: string, values: unknown[]): Promise<boolean> =>
    (await pool.query(sql, values)).rowCount === 1;
  const entries = async (where: string, value: string): Promise<LedgerEntry[]> =>
    (await pool.query<LedgerEntry>(`${ENTRIES} WHERE ${where}`, [value])).rows;

  return {
    record: ({id, orderId, amountCents, captured}) =>
      changes('INSERT INTO card_stand_in.charges VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING', [
        id,
        orderId,
        amountCents,
        captured,
      ]),
    find: async id => (await entries('id = $1', id))[0],
    refund: id =>
      changes('UPDATE card_stand_in.charges SET refunded = true WHERE id = $1 AND captured', [id]),
    capturesOf: orderId => entries('order_id = $1 AND captured', orderId),
    close: () => pool.end(),
  };
};
