import {Injectable} from '@nestjs/common';
import {PAGE_SIZE} from '@patli/domain';
import type {SearchPage, ShelfQuery} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {Database, statement} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {zoneSql} from '../places/zoneSql.ts';
import type {Listing, ListingContext} from './listing.ts';
import {createViewer, type ProductJson, productJsonSql, toProduct} from './productSql.ts';

/** Later pages come back empty. */
const LAST_PAGE = 500;
/** Each page number is a statement of its own, so only the first few are kept prepared. */
const PREPARED_PAGES = 3;

type PageRow = {items: ProductJson[]; total: number; nextChangeAt: Date | null};

@Injectable()
export class ProductPages {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** One statement: it cuts the page first, and reads offers and stock for those products only. */
  async read(
    caller: Caller | null,
    {page, postcode}: ShelfQuery,
    list: (context: ListingContext) => Listing,
  ): Promise<[page: SearchPage, nextChangeAt: Date | null]> {
    const viewer = createViewer(this.clock.now(), caller, postcode);
    const values: unknown[] = [];
    // The subquery hides the value from the planner, which then keeps one plan for every call.
    const bind = (value: unknown, type: string): string =>
      `(SELECT $${values.push(value)}::${type})`;
    const now = bind(viewer.serverTime, 'timestamptz');
    const isMember = bind(viewer.isMember, 'boolean');
    const reach = (page > LAST_PAGE ? 1 : page) * PAGE_SIZE;
    const listing = list({bind, now, isMember, reach});
    const {shared = [], ordered, counted, cap, nextChangeAt = 'NULL'} = listing;

    const cut = `page AS MATERIALIZED (
      SELECT id FROM (${ordered}) ordered OFFSET ${reach - PAGE_SIZE} LIMIT ${PAGE_SIZE})`;
    const product = productJsonSql({product: 'p', now, branchId: 'zone.branch_id'});
    const select = statement<PageRow>(`
      WITH ${[...shared, cut].join(', ')}
      SELECT to_json(ARRAY(
          SELECT (SELECT ${product} FROM products p WHERE p.id = page.id) FROM page
        )) AS items,
        (SELECT count(*) FROM (SELECT FROM (${counted}) counted LIMIT ${cap + 1}) capped) AS total,
        ${nextChangeAt} AS "nextChangeAt", ${isMember} AS "isMember"
      FROM ${zoneSql(bind(postcode ?? null, 'text'))} zone`);
    const [row] = await this.database.query(
      page <= PREPARED_PAGES ? select : {...select, name: ''},
      values,
    );

    const items = page > LAST_PAGE ? [] : row!.items.map(json => toProduct(json, viewer));
    return [
      {items, total: Math.min(row!.total, cap), totalIsCapped: row!.total > cap, page},
      row!.nextChangeAt,
    ];
  }
}
