import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('images')
export class ImageEntity {
  /** Of `picture`, so that an address never shows anything else. */
  @PrimaryColumn('text', {collation: 'C'})
  hash!: string;

  @Column('bytea')
  picture!: Buffer;

  @Column('bytea')
  thumbnail!: Buffer;
}
