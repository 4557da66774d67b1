import {Check, Column, Entity, PrimaryColumn} from 'typeorm';

export const SHOP_DETAILS_ID = 1;

/** One row, which the migration inserts. */
@Entity('shop_details')
@Check('shop_details_id_check', `id = ${SHOP_DETAILS_ID}`)
export class ShopDetailsEntity {
  @PrimaryColumn('integer')
  id!: number;

  @Column('text', {nullable: true})
  sellerName!: string | null;

  @Column('text', {nullable: true})
  sellerTaxId!: string | null;

  @Column('text', {nullable: true})
  sellerAddress!: string | null;

  @Column('text', {nullable: true})
  sanitaryLicence!: string | null;

  @Column('text', {nullable: true})
  supportPhone!: string | null;

  @Column('text', {nullable: true})
  suggestionsEmail!: string | null;

  @Column('text', {nullable: true})
  privacyEmail!: string | null;

  @Column('text', {nullable: true})
  consultationUrl!: string | null;
}
