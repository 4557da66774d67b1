import {type RunStatement, statement} from '../database/statement.ts';

/** A transaction, as far as code that runs only statements needs one. */
export type Session = {query: RunStatement};

const LOCK = statement(`SELECT pg_advisory_xact_lock(hashtext('patli catalogue'))`);

/** Operators' writes to products and offers take turns. Shoppers never wait for this lock. */
export const lockCatalogue = async (tx: Session): Promise<void> => {
  await tx.query(LOCK);
};
