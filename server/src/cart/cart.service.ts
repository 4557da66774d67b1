import {Injectable} from '@nestjs/common';
import {type LineQty, MAX_CART_LINES, mergeCarts} from '@patli/domain';
import type {Cart} from '@patli/domain/api';
import {lockCaller} from '../accounts/lockUser.ts';
import {Database, statement} from '../database/database.service.ts';
import {ApiError, type Caller, found} from '../http/index.ts';
import {QuotesService} from './quotes.service.ts';

type Line = Cart['lines'][number];

const READ = statement<Line>(`
  SELECT product_id AS "productId", qty, unit_price_cents AS "unitPriceCents"
  FROM cart_lines WHERE user_id = $1 ORDER BY position`);

const WRITE = statement(`
  WITH removed AS (DELETE FROM cart_lines WHERE user_id = $1 AND product_id <> ALL ($2::uuid[]))
  INSERT INTO cart_lines AS kept (user_id, product_id, qty, unit_price_cents, position)
  SELECT $1, * FROM unnest($2::uuid[], $3::int[], $4::int[]) WITH ORDINALITY
  ON CONFLICT (user_id, product_id) DO UPDATE
  SET qty = excluded.qty, unit_price_cents = excluded.unit_price_cents, position = excluded.position
  WHERE kept IS DISTINCT FROM excluded`);

@Injectable()
export class CartService {
  constructor(
    private readonly database: Database,
    private readonly quotes: QuotesService,
  ) {}

  async read(caller: Caller): Promise<Cart> {
    return {lines: await this.database.query(READ, [caller.id])};
  }

  async replace(caller: Caller, wanted: LineQty[]): Promise<Cart> {
    const lines = await this.priceKnown(caller, wanted);
    const unknown = wanted.find(({productId}) => !lines.some(line => line.productId === productId));
    if (unknown) throw new ApiError('product_unavailable', {productId: unknown.productId});
    return this.edit(caller, () => lines);
  }

  async merge(caller: Caller, guestLines: LineQty[]): Promise<Cart> {
    const guest = await this.priceKnown(caller, guestLines);
    return this.edit(caller, lines => mergeCarts(lines, guest));
  }

  /** Whoever sets a line has its price in front of them, so the line takes that price. */
  async setLine(caller: Caller, wanted: LineQty): Promise<Cart> {
    const line = found((await this.priceKnown(caller, [wanted]))[0]);
    return this.edit(caller, lines => {
      const index = lines.findIndex(({productId}) => productId === line.productId);
      if (index >= 0) return lines.with(index, line);
      if (lines.length >= MAX_CART_LINES) throw new ApiError('cart_full');
      return [...lines, line];
    });
  }

  removeLine(caller: Caller, productId: string): Promise<Cart> {
    return this.edit(caller, lines => lines.filter(line => line.productId !== productId));
  }

  /** Leaves out lines whose product the catalogue never had. */
  private async priceKnown(caller: Caller, lines: LineQty[]): Promise<Line[]> {
    const quote = await this.quotes.quote(caller, {lines, useRewards: false});
    const known = new Set(quote.products.map(product => product.id));
    return quote.lines
      .filter(line => known.has(line.productId))
      .map(({productId, qty, unitPriceCents}) => ({productId, qty, unitPriceCents}));
  }

  private edit(caller: Caller, change: (lines: Line[]) => Line[]): Promise<Cart> {
    return this.database.transaction(async tx => {
      await lockCaller(tx, caller);
      const lines = change(await tx.query(READ, [caller.id]));
      await tx.query(WRITE, [
        caller.id,
        lines.map(line => line.productId),
        lines.map(line => line.qty),
        lines.map(line => line.unitPriceCents),
      ]);
      return {lines};
    });
  }
}
