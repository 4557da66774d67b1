import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {ProductEntity} from './product.entity.ts';

@Entity('barcodes')
@Check('barcodes_key', `key ~ '^[0-9]{14}$'`)
export class BarcodeEntity {
  @PrimaryColumn('text', {collation: 'C'})
  key!: string;

  @Column('uuid')
  @Index('barcodes_by_product')
  @ForeignKey(() => ProductEntity, {name: 'barcodes_product'})
  productId!: string;
}
