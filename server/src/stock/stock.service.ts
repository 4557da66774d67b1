import {Injectable} from '@nestjs/common';
import {
  type AdminStock,
  type AdminStockQuery,
  LOW_STOCK_QTY,
  type Page,
  type StockCount,
} from '@patli/domain/api';
import {In, type SelectQueryBuilder} from 'typeorm';
import {AuditService} from '../audit/audit.service.ts';
import {ProductEntity} from '../catalogue/product.entity.ts';
import {
  type Labelled,
  namedProduct,
  productLabel,
  whereProductIdMatches,
} from '../catalogue/productReferences.ts';
import {type AdminListOptions, countRows, filterAndSort} from '../database/adminList.ts';
import {Database} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {BranchEntity} from '../places/branch.entity.ts';
import {namedBranch} from '../places/namedBranch.ts';
import {saveStock, stockId} from './saveStock.ts';
import {StockEntity} from './stock.entity.ts';

const LIST: AdminListOptions = {
  sortable: {
    productName: 'product.sortName',
    branchName: 'branch.name',
    qty: 'stock.qty',
    reserved: 'stock.reserved',
    available: '(stock.qty - stock.reserved)',
  },
  defaultSort: ['productName', 'asc'],
  idProperty: 'productId',
};

// Few products are inactive, so excluding them is cheaper than joining the active ones.
const IS_LOW_SQL = `stock.lowQty <= ${LOW_STOCK_QTY}
  AND NOT EXISTS (SELECT FROM products WHERE id = stock.product_id AND NOT active)`;

type StockRow = StockCount & {reserved: number; branchName: string};

const toItem = (row: StockRow, product: Labelled): AdminStock => ({
  id: stockId(row),
  ...row,
  ...productLabel(product),
});

@Injectable()
export class StockService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
  ) {}

  async list(query: AdminStockQuery): Promise<Page<AdminStock>> {
    const [rows, total] = await Promise.all([
      this.readPage(query),
      countRows(this.filterStock(query)),
    ]);
    const products = await this.database.manager.findBy(ProductEntity, {
      id: In(rows.map(row => row.productId)),
    });
    const items = rows.map(row =>
      toItem(
        row,
        products.find(({id}) => id === row.productId)!,
      ),
    );
    return {items, total, page: query.page};
  }

  count(operator: Caller, after: StockCount): Promise<AdminStock> {
    const {productId, branchId} = after;
    return this.database.transaction(async tx => {
      const product = await namedProduct(tx, productId);
      const branch = await namedBranch(tx, branchId);
      const before = await tx.manager.findOne(StockEntity, {
        where: {productId, branchId},
        lock: {mode: 'for_no_key_update'},
      });
      await saveStock(tx, [after]);
      await this.audit.record(tx, operator, {
        subject: 'stock',
        subjectId: stockId(after),
        before: before ?? undefined,
        after,
      });
      return toItem({...after, branchName: branch.name, reserved: before?.reserved ?? 0}, product);
    });
  }

  private readPage(query: AdminStockQuery): Promise<StockRow[]> {
    const {sort = LIST.defaultSort[0], page, perPage} = query;
    const builder = this.filterStock(query);
    if (sort === 'productName') {
      builder.innerJoin(ProductEntity, 'product', 'product.id = stock.productId');
    }
    return filterAndSort(builder, query, LIST)
      .innerJoin(BranchEntity, 'branch', 'branch.id = stock.branchId')
      .addOrderBy('branch.name')
      .addOrderBy('branch.id')
      .select(
        'product_id AS "productId", branch_id AS "branchId", qty, reserved, branch.name AS "branchName"',
      )
      .offset((page - 1) * perPage)
      .limit(perPage)
      .getRawMany<StockRow>();
  }

  private filterStock({
    branchId,
    productId,
    low,
    q,
  }: AdminStockQuery): SelectQueryBuilder<StockEntity> {
    const builder = this.database.manager.createQueryBuilder(StockEntity, 'stock');
    if (branchId) builder.andWhere({branchId});
    if (productId) builder.andWhere({productId});
    if (low) builder.andWhere(IS_LOW_SQL);
    whereProductIdMatches(builder, q);
    return builder;
  }
}
