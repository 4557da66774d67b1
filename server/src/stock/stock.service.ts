import {Injectable} from '@nestjs/common';
import {
  type AdminStock,
  type AdminStockQuery,
  LOW_STOCK_QTY,
  type Page,
  type StockCount,
} from '@patli/domain/api';
import type {ObjectLiteral, SelectQueryBuilder} from 'typeorm';
import {AuditService} from '../audit/audit.service.ts';
import {ProductEntity} from '../catalogue/product.entity.ts';
import {
  type Labelled,
  namedProduct,
  productLabel,
  whereProductMatches,
} from '../catalogue/productReferences.ts';
import {type AdminListOptions, filterAndSort} from '../database/adminList.ts';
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
};

type Row = StockEntity & Labelled & {branchName: string};

const toItem = (row: Row): AdminStock => {
  const {productId, branchId, branchName, qty, reserved} = row;
  return {id: stockId(row), productId, branchId, branchName, qty, reserved, ...productLabel(row)};
};

@Injectable()
export class StockService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
  ) {}

  async list(query: AdminStockQuery): Promise<Page<AdminStock>> {
    const rows = await filterAndSort(this.matching(query), query, LIST)
      .innerJoin(BranchEntity, 'branch', 'branch.id = stock.branchId')
      .addOrderBy('branch.name')
      .addOrderBy('branch.id')
      .select(
        `stock.product_id AS "productId", stock.branch_id AS "branchId", qty, reserved,
        branch.name AS "branchName", product.name AS name, sku, presentation, image_urls AS "imageUrls"`,
      )
      .offset((query.page - 1) * query.perPage)
      .limit(query.perPage)
      .getRawMany<Row>();
    const count = await this.matching(query)
      .select('count(*)', 'total')
      .getRawOne<{total: number}>();
    return {items: rows.map(toItem), total: count!.total, page: query.page};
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
      return toItem({
        ...product,
        ...after,
        branchName: branch.name,
        reserved: before?.reserved ?? 0,
      });
    });
  }

  private matching({
    branchId,
    productId,
    low,
    q,
  }: AdminStockQuery): SelectQueryBuilder<ObjectLiteral> {
    const builder = this.database.manager
      .createQueryBuilder<ObjectLiteral>(ProductEntity, 'product')
      .innerJoin(StockEntity, 'stock', 'stock.productId = product.id');
    if (branchId) builder.andWhere('stock.branchId = :branchId', {branchId});
    if (productId) builder.andWhere('stock.productId = :productId', {productId});
    if (low) builder.andWhere(`product.active AND stock.qty - stock.reserved <= ${LOW_STOCK_QTY}`);
    whereProductMatches(builder, q);
    return builder;
  }
}
