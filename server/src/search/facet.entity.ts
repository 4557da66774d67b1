import type {Category} from '@patli/domain';
import {Column, Entity, PrimaryColumn} from 'typeorm';

/** How many active products of a category have a brand or a tag. */
@Entity('facets')
export class FacetEntity {
  @PrimaryColumn('text')
  category!: Category;

  /** The same however the name is capitalised or accented. */
  @PrimaryColumn('text', {collation: 'C'})
  lexeme!: string;

  @Column('text')
  kind!: 'brand' | 'tag';

  @Column('text')
  name!: string;

  @Column('int')
  uses!: number;
}
