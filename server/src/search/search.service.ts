import {Injectable} from '@nestjs/common';
import {barcodeKey, type Category, correctedQuery, type SearchTerm} from '@patli/domain';
import type {Facets, SearchPage, SearchQuery} from '@patli/domain/api';
import {ProductPages} from '../catalogue/productPages.service.ts';
import {browseListing} from '../catalogue/shelfListings.ts';
import {Database, statement} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {offersListing} from '../offers/offersListing.ts';
import {MARK, phraseLexeme} from './lexemes.ts';
import {priceListing} from './priceListing.ts';
import {relevanceListing} from './relevanceListing.ts';
import {matchLexemes, matchTerms, type TextMatch} from './textMatch.ts';
import {VocabularyService} from './vocabulary.service.ts';

const MAX_FACETS = 100;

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
    private readonly vocabulary: VocabularyService,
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

    const terms = await this.vocabulary.resolveQuery(q);
    if (!terms) return {items: [], total: 0, totalIsCapped: false, page: query.page};
    // A lone letter names a vitamin sooner than it starts a word, so that reading goes first.
    const strict = terms.map(term => (isLoneLetter(term) ? {...term, longer: []} : term));
    let page = await read(matchTerms(q, strict, required));
    if (page.total === 0 && terms.some(isLoneLetter))
      page = await read(matchTerms(q, terms, required));
    return page.total > 0 ? {correctedQuery: correctedQuery(q, terms), ...page} : page;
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
