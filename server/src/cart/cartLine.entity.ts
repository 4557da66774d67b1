import {Check, Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {ProductEntity} from '../catalogue/product.entity.ts';

@Entity('cart_lines')
@Check('cart_lines_qty', 'qty BETWEEN 1 AND 20')
export class CartLineEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', 'id', {onDelete: 'CASCADE'})
  userId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => ProductEntity)
  productId!: string;

  @Column('int')
  qty!: number;

  /** The price when the line was added. */
  @Column('int')
  unitPriceCents!: number;

  @Column('int')
  position!: number;
}
