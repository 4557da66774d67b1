import {Injectable} from '@nestjs/common';
import {barcodeKey} from '@patli/domain';
import type {Page, Product, ShelfQuery} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {Database, type Statement, statement} from '../database/database.service.ts';
import {ApiError, type Caller, found} from '../http/index.ts';
import {zoneSql} from '../places/zoneSql.ts';
import {ProductEntity} from './product.entity.ts';
import {ProductPages} from './productPages.service.ts';
import {createViewer, type ProductJson, productJsonSql, toProduct} from './productSql.ts';
import {equivalentsListing} from './shelfListings.ts';

type Lookup = Statement<{product: ProductJson}>;

const lookup = (condition: string): Lookup =>
  statement(`
    SELECT ${productJsonSql({product: 'p', now: '$2', branchId: 'zone.branch_id'})} AS product
    FROM products p, ${zoneSql('SELECT $3::text')} zone WHERE ${condition}`);

// A product that is no longer sold still opens from an order or a cart, which say so.
const BY_ID = lookup('p.id = $1');
const BY_BARCODE = lookup('p.active AND p.id = (SELECT product_id FROM barcodes WHERE key = $1)');

@Injectable()
export class ProductsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly pages: ProductPages,
  ) {}

  async byId(caller: Caller | null, id: string, postcode?: string): Promise<Product> {
    return found(await this.find(BY_ID, id, caller, postcode));
  }

  async byBarcode(caller: Caller | null, code: string, postcode?: string): Promise<Product> {
    const product = await this.find(BY_BARCODE, barcodeKey(code), caller, postcode);
    if (!product) throw new ApiError('barcode_unknown');
    return product;
  }

  async equivalents(caller: Caller | null, id: string, query: ShelfQuery): Promise<Page<Product>> {
    const [{items, total, page}] = await this.pages.read(caller, query, context =>
      equivalentsListing(context, id),
    );
    if (total === 0) found(await this.database.manager.findOneBy(ProductEntity, {id}));
    return {items, total, page};
  }

  private async find(
    by: Lookup,
    key: string | null,
    caller: Caller | null,
    postcode?: string,
  ): Promise<Product | undefined> {
    const viewer = createViewer(this.clock.now(), caller, postcode);
    const [row] = await this.database.query(by, [key, viewer.serverTime, postcode]);
    return row && toProduct(row.product, viewer);
  }
}
