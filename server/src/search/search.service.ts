import {Injectable} from '@nestjs/common';
import {
  barcodeKey,
  type Category,
  correctedQuery,
  isNumberWord,
  type KnownWord,
  meaningsOf,
  queryWords,
  resolveWord,
  type SearchTerm,
  slipKeys,
  soundKey,
} from '@patli/domain';
import type {Facets, SearchPage, SearchQuery} from '@patli/domain/api';
import {ProductPages} from '../catalogue/productPages.service.ts';
import {browseListing} from '../catalogue/shelfListings.ts';
import {Database, statement} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {offersListing} from '../offers/offersListing.ts';
import {MARK, phraseLexeme} from './lexemes.ts';
import {priceListing} from './priceListing.ts';
import {relevanceListing} from './relevanceListing.ts';
import {matchLexemes, matchTerms, MAX_COMPLETIONS, type TextMatch} from './textMatch.ts';

const MAX_FACETS = 100;

// "{" sorts just after "z". Look-alikes are fetched only for a word that starts no known one.
const NEARBY_WORDS = statement<KnownWord>(`
  SELECT word, uses FROM search_words WHERE word = ANY ((SELECT $1::text[])::text[])
  UNION
  SELECT near.* FROM json_to_recordset($2) AS typed (word text, sound text, slips text[]), LATERAL (
    WITH started AS (
      SELECT word, uses FROM search_words WHERE word >= typed.word AND word < typed.word || '{'
      ORDER BY word LIMIT ${MAX_COMPLETIONS * 2})
    SELECT * FROM started
    UNION ALL
    SELECT * FROM (
      (SELECT word, uses FROM search_words WHERE sound >= typed.sound AND sound < typed.sound || '{'
        ORDER BY sound LIMIT ${MAX_COMPLETIONS})
      UNION ALL SELECT word, uses FROM search_words WHERE slip_keys && typed.slips
    ) alike WHERE NOT EXISTS (SELECT FROM started)
  ) near`);

const facetListSql = (kind: string): string => `to_json(ARRAY(
  SELECT json_build_object('name', name, 'count', uses) FROM facets
  WHERE category = $1 AND kind = '${kind}' ORDER BY uses DESC, lexeme LIMIT ${MAX_FACETS}))`;

const FACETS = statement<Facets>(
  `SELECT ${facetListSql('brand')} AS brands, ${facetListSql('tag')} AS tags`,
);

const isLoneLetter = (term: SearchTerm): boolean =>
  term.word.length === 1 && term.whole.length > 0 && term.longer.length > 0;

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    private readonly pages: ProductPages,
  ) {}

  async search(caller: Caller | null, query: SearchQuery): Promise<SearchPage> {
    const {q, brand, tag, category} = query;
    const required = [
      ...(category ? [MARK.category + category] : []),
      ...(brand ? [phraseLexeme('brand', brand)] : []),
      ...(tag ? [phraseLexeme('tag', tag)] : []),
    ];
    const listing = query.sort === 'relevance' ? relevanceListing : priceListing;
    const read = async (match: TextMatch): Promise<SearchPage> =>
      (await this.pages.read(caller, query, context => listing(context, query, match)))[0];

    if (!q) return brand || tag ? read(matchLexemes(required)) : this.browse(caller, query);
    const barcode = barcodeKey(q);
    if (barcode) return read(matchLexemes([MARK.barcode + barcode, ...required]));

    const terms = await this.resolve(q);
    if (!terms) return {items: [], total: 0, totalIsCapped: false, page: query.page};
    // A lone letter names a vitamin sooner than it starts a word, so that reading goes first.
    const strict = terms.map(term => (isLoneLetter(term) ? {...term, longer: []} : term));
    let page = await read(matchTerms(q, strict, required));
    if (page.total === 0 && terms.some(isLoneLetter))
      page = await read(matchTerms(q, terms, required));
    return page.total > 0 ? {correctedQuery: correctedQuery(q, terms), ...page} : page;
  }

  /** What each word of a query stands for, or null when no product can have them all. */
  async resolve(query: string): Promise<SearchTerm[] | null> {
    const words = queryWords(query);
    if (words.length === 0) return null;
    const spelt = words
      .filter(word => !isNumberWord(word))
      .map(word => ({word, sound: soundKey(word), slips: slipKeys(word)}));
    const known = await this.database.query(NEARBY_WORDS, [
      words.flatMap(meaningsOf),
      JSON.stringify(spelt),
    ]);
    const terms = words.map(word => resolveWord(word, known));
    return terms.every(term => term !== null) ? terms : null;
  }

  async facets(category: Category): Promise<Facets> {
    const [facets] = await this.database.query(FACETS, [category]);
    return facets!;
  }

  private async browse(caller: Caller | null, query: SearchQuery): Promise<SearchPage> {
    const {category, sort} = query;
    const [page] = await this.pages.read(caller, query, context =>
      query.onOffer
        ? offersListing(context, {category, sort: sort === 'relevance' ? 'saving' : sort})
        : browseListing(context, query),
    );
    return page;
  }
}
