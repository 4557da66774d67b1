import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {ProductEntity} from '../catalogue/product.entity.ts';

@Entity('favourites')
export class FavouriteEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', 'id', {onDelete: 'CASCADE'})
  userId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => ProductEntity, {name: 'favourites_product'})
  productId!: string;

  @Column('timestamptz', {default: () => 'now()'})
  createdAt!: Date;
}
