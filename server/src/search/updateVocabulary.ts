import {isNumberWord, slipKeys, soundKey} from '@patli/domain';
import type {ProductRecord} from '@patli/domain/api';
import type {Session} from '../catalogue/lockCatalogue.ts';
import type {Change} from '../catalogue/saveProducts.ts';
import {statement} from '../database/statement.ts';
import {phraseLexeme, productWords} from './lexemes.ts';

const COUNT_WORDS = statement(`
  INSERT INTO search_words (word, sound, slip_keys, uses)
  SELECT * FROM json_to_recordset($1) AS given (word text, sound text, slips text[], uses int)
  ON CONFLICT (word) DO UPDATE SET uses = search_words.uses + excluded.uses`);

const COUNT_FACETS = statement(`
  INSERT INTO facets (category, lexeme, kind, name, uses)
  SELECT * FROM json_to_recordset($1)
    AS given (category text, lexeme text, kind text, name text, uses int)
  ON CONFLICT (category, lexeme) DO UPDATE SET uses = facets.uses + excluded.uses,
    name = CASE WHEN excluded.uses < 0 THEN facets.name ELSE excluded.name END`);

// New GIN entries wait in a list that every search would have to read until the next vacuum.
const TIDY = statement(`
  WITH words AS (DELETE FROM search_words WHERE word = ANY ($1) AND uses <= 0),
    facets AS (DELETE FROM facets WHERE uses <= 0)
  SELECT gin_clean_pending_list('products_search'), gin_clean_pending_list('search_words_by_slip')`);

/** Each entry that the changes touch, with how many products gained it less how many lost it. */
const tally = <Entry extends object>(
  changes: Change<ProductRecord>[],
  entriesOf: (product: ProductRecord) => [key: string, entry: Entry][],
): (Entry & {uses: number})[] => {
  const totals = new Map<string, Entry & {uses: number}>();
  const count = (product: ProductRecord, step: number): void => {
    for (const [key, entry] of new Map(entriesOf(product))) {
      totals.set(key, Object.assign(entry, {uses: (totals.get(key)?.uses ?? 0) + step}));
    }
  };
  for (const {before} of changes) if (before) count(before, -1);
  for (const {after} of changes) count(after, 1);
  return [...totals.values()];
};

const facetsOf = ({active, category, brand, tags}: ProductRecord): [string, object][] => {
  const facet = (kind: 'brand' | 'tag', name: string): [string, object] => {
    const lexeme = phraseLexeme(kind, name);
    return [category + lexeme, {category, lexeme, kind, name}];
  };
  if (!active) return [];
  return [...(brand ? [facet('brand', brand)] : []), ...tags.map(tag => facet('tag', tag))];
};

export const updateVocabulary = async (
  tx: Session,
  changes: Change<ProductRecord>[],
): Promise<void> => {
  const words = tally(changes, product => productWords(product).map(word => [word, {word}]))
    .filter(({uses}) => uses !== 0)
    .map(({word, uses}) =>
      isNumberWord(word)
        ? {word, uses, sound: '', slips: []}
        : {word, uses, sound: soundKey(word), slips: slipKeys(word)},
    );
  await tx.query(COUNT_WORDS, [JSON.stringify(words)]);
  await tx.query(COUNT_FACETS, [JSON.stringify(tally(changes, facetsOf))]);
  await tx.query(TIDY, [words.filter(({uses}) => uses < 0).map(({word}) => word)]);
};
