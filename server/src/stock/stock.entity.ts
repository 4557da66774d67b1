import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {ProductEntity} from '../catalogue/product.entity.ts';
import {BranchEntity} from '../places/branch.entity.ts';

@Entity('stock')
@Check('stock_quantities', 'qty >= 0 AND reserved >= 0')
@Index('stock_running_low', ['qty', 'productId', 'branchId'], {where: 'qty <= 5'})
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
}
