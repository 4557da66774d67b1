import {Column, Entity, Index, PrimaryColumn} from 'typeorm';

/** The catalogue's vocabulary, against which typed words are completed and corrected. */
@Entity('search_words')
@Index('search_words_by_slip', {synchronize: false})
export class SearchWordEntity {
  @PrimaryColumn('text', {collation: 'C'})
  word!: string;

  @Column({type: 'text', collation: 'C'})
  @Index('search_words_by_sound')
  sound!: string;

  @Column('text', {array: true})
  slipKeys!: string[];

  /** Products that have the word, sold or not. */
  @Column('int')
  uses!: number;
}
