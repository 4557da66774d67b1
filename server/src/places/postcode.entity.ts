import {Check, Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('postcodes')
@Check('postcodes_digits', `postcode ~ '^[0-9]{5}$'`)
export class PostcodeEntity {
  @PrimaryColumn('text', {collation: 'C'})
  postcode!: string;

  @Column('text', {nullable: true})
  city!: string | null;

  @Column('text', {array: true})
  neighbourhoods!: string[];
}
