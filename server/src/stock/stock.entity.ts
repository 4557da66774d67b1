import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {ProductEntity} from '../catalogue/product.entity.ts';
import {BranchEntity} from '../places/branch.entity.ts';

@Entity('stock')
@Check('stock_quantities', 'qty >= 0 AND reserved >= 0')
@Index('stock_running_low', ['lowQty', 'productId', 'branchId'], {where: 'low_qty IS NOT NULL'})
export class StockEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ProductEntity, {name: 'stock_product'})
  productId!: string;

  @PrimaryColumn('uuid')
  @Index('stock_by_branch')
  @ForeignKey(() => BranchEntity, {name: 'stock_branch'})
  branchId!: string;

  /** Units on hand. */
  @Column('int')
  qty!: number;

  /** Units promised to open orders. A count may find fewer than this on hand. */
  @Column('int', {default: 0})
  reserved!: number;

  /**
   * `qty - reserved` while that is at most `LOW_STOCK_QTY`, otherwise null. A trigger sets it. An
   * index on the difference itself would have to be updated by every reservation.
   */
  @Column({type: 'int', nullable: true, insert: false, update: false, select: false})
  lowQty!: number | null;
}
