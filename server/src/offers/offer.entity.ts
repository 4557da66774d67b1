import type {CalendarDate, Category} from '@patli/domain';
import {Check, Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn} from 'typeorm';
import {ProductEntity} from '../catalogue/product.entity.ts';

const SET_BY_TRIGGER = {insert: false, update: false};

@Entity('offers')
@Check('offers_price', 'offer_price_cents > 0')
@Check('offers_dates', 'starts_at <= ends_at AND live_from < live_until')
@Index('offers_by_product', ['productId', 'liveUntil'])
@Index('offers_by_start', ['liveFrom', 'id'])
@Index('offers_by_end', ['liveUntil', 'liveFrom'])
@Index('offers_by_saving', {synchronize: false})
@Index('offers_by_category_saving', {synchronize: false})
@Index('offers_by_price', {synchronize: false})
@Index('offers_by_list_price', {synchronize: false})
export class OfferEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  productId!: string;

  @ManyToOne(() => ProductEntity, {nullable: false})
  @JoinColumn({foreignKeyConstraintName: 'offers_product'})
  product!: ProductEntity;

  @Column('int')
  offerPriceCents!: number;

  @Column('date')
  startsAt!: CalendarDate;

  @Column('date')
  endsAt!: CalendarDate;

  /** With `liveUntil`, the `offerWindow` of the two dates. */
  @Column('timestamptz')
  liveFrom!: Date;

  @Column('timestamptz')
  liveUntil!: Date;

  @Column('boolean')
  membersOnly!: boolean;

  /** Triggers copy this column and those below from the product, so that lists need no join. */
  @Column({type: 'int', ...SET_BY_TRIGGER})
  listPriceCents!: number;

  @Column({type: 'text', ...SET_BY_TRIGGER})
  category!: Category;

  @Column({type: 'boolean', ...SET_BY_TRIGGER})
  productActive!: boolean;

  @Column({type: 'boolean', ...SET_BY_TRIGGER})
  requiresPrescription!: boolean;
}
