import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Violations} from '../database/violations.ts';
import {ProductEntity} from './product.entity.ts';

@Entity('barcodes')
@Check('barcodes_key', `key ~ '^[0-9]{14}$'`)
@Violations({
  barcodes_pkey: {
    status: 409,
    code: 'barcode_taken',
    field: 'barcode',
    message: 'Another product has this barcode',
  },
})
export class BarcodeEntity {
  @PrimaryColumn('text', {collation: 'C'})
  key!: string;

  @Column('uuid')
  @Index('barcodes_by_product')
  @ForeignKey(() => ProductEntity, {name: 'barcodes_product'})
  productId!: string;
}
