import type {SearchQuery} from '@patli/domain/api';

/** A default is left undefined, so that equal lists share one cached reply. */
export type CatalogueFilter = Partial<Omit<SearchQuery, 'page' | 'postcode'>>;

export type FilterProps = {filter: CatalogueFilter; onChange: (filter: CatalogueFilter) => void};
