import type {Category} from '@patli/domain';
import {Check, Column, Entity, Index, PrimaryGeneratedColumn} from 'typeorm';
import {Violations} from '../database/violations.ts';

@Entity('products')
@Check('products_price', 'price_cents > 0')
@Check(
  'products_category',
  `category IN ('medicine', 'natural', 'skincare', 'dermocosmetic', 'vitamin', 'baby', 'personal_care')`,
)
@Index('products_sku', {synchronize: false})
@Index('products_search', {synchronize: false})
@Index('products_by_name', ['sortName', 'id', 'active'])
@Index('products_by_filters', ['active', 'category', 'requiresPrescription'])
@Index('products_by_price', ['priceCents', 'id'])
@Index('products_by_category_name', ['category', 'sortName', 'id'], {where: 'active'})
@Index('products_by_category_price', ['category', 'priceCents', 'id'], {where: 'active'})
@Index('products_by_formula_price', ['formula', 'priceCents', 'id'], {where: 'active'})
@Violations({
  products_sku: {
    status: 409,
    code: 'sku_taken',
    field: 'sku',
    message: 'Another product has this SKU',
  },
})
export class ProductEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  sku!: string;

  /** As the operator wrote them. `barcodes` holds the form in which they compare. */
  @Column('text', {array: true})
  barcode!: string[];

  @Column('text')
  name!: string;

  @Column('text')
  brand!: string;

  @Column('text')
  category!: Category;

  @Column('text')
  presentation!: string;

  @Column('int')
  priceCents!: number;

  @Column('text', {array: true})
  imageUrls!: string[];

  @Column('boolean')
  requiresPrescription!: boolean;

  @Column('boolean')
  active!: boolean;

  @Column('text', {nullable: true})
  activeIngredient!: string | null;

  @Column('text', {nullable: true})
  strength!: string | null;

  @Column('text', {nullable: true})
  form!: string | null;

  @Column('boolean')
  isGeneric!: boolean;

  @Column('boolean')
  expressOnly!: boolean;

  @Column('text')
  description!: string;

  @Column('text', {array: true})
  tags!: string[];

  @Column({type: 'text', collation: 'C', select: false})
  sortName!: string;

  /** Equal for products with the same active ingredient, strength and form. */
  @Column({type: 'text', collation: 'C', nullable: true, select: false})
  formula!: string | null;

  @Column('tsvector', {select: false})
  search!: string;
}
