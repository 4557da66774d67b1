import {Check, Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {ProductEntity} from '../catalogue/product.entity.ts';
import {OrderEntity} from './order.entity.ts';

/** The product as it was sold; later edits to the catalogue leave it alone. */
@Entity('order_lines')
@Check('order_lines_quantities', 'qty BETWEEN 1 AND 20 AND free_qty BETWEEN 0 AND qty')
@Check('order_lines_prices', 'unit_price_cents BETWEEN 1 AND list_price_cents')
export class OrderLineEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => OrderEntity)
  orderId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => ProductEntity)
  productId!: string;

  @Column('int')
  position!: number;

  @Column('int')
  qty!: number;

  @Column('int')
  freeQty!: number;

  @Column('int')
  unitPriceCents!: number;

  @Column('int')
  listPriceCents!: number;

  @Column('boolean')
  requiresPrescription!: boolean;

  @Column('text')
  name!: string;

  @Column('text')
  presentation!: string;
}
