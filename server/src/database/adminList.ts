import type {AdminListQuery, Page} from '@patli/domain/api';
import type {ObjectLiteral, SelectQueryBuilder} from 'typeorm';
import {invalidInput} from '../http/apiError.ts';

export type AdminListOptions = {
  /** The fields that a caller may sort by, each with its expression: `{name: 'product.name'}`. */
  sortable: Record<string, string>;
  defaultSort: [field: string, order: 'asc' | 'desc'];
  /** Expressions in which `q` is looked for, ignoring case and accents. */
  searchable?: string[];
  /** Required to-one relations to load with each item. The count does not join them. */
  relations?: string[];
  /** The property that breaks ties and that `ids` filters by, when it is not `id`. */
  idProperty?: string;
};

/** Adds a back-office list's filters and order to `builder`. */
export const filterAndSort = <Entity extends ObjectLiteral>(
  builder: SelectQueryBuilder<Entity>,
  query: AdminListQuery,
  {sortable, defaultSort, searchable = [], idProperty = 'id'}: AdminListOptions,
): SelectQueryBuilder<Entity> => {
  const id = `${builder.alias}.${idProperty}`;
  if (query.ids) builder.andWhere(`${id} = ANY(:listIds)`, {listIds: query.ids});
  if (query.q && searchable.length > 0) {
    const matches = searchable.map(
      text => `strpos(lower(unaccent(CAST(${text} AS text))), lower(unaccent(:listText))) > 0`,
    );
    builder.andWhere(`(${matches.join(' OR ')})`, {listText: query.q});
  }

  const expressions = new Map(Object.entries({id, ...sortable}));
  const expression = expressions.get(query.sort ?? defaultSort[0]);
  if (!expression) {
    throw invalidInput('sort', `Sort by one of: ${[...expressions.keys()].join(', ')}`);
  }
  const order = query.order ?? (query.sort ? 'asc' : defaultSort[1]);
  const direction = order === 'asc' ? 'ASC' : 'DESC';
  return builder.orderBy(expression, direction).addOrderBy(id, direction);
};

/** `getCount` counts distinct ids when there is a join, which is many times slower. */
export const countRows = async (builder: SelectQueryBuilder<ObjectLiteral>): Promise<number> =>
  (await builder.clone().orderBy().select('count(*)', 'total').getRawOne<{total: number}>())!.total;

/** One page of a back-office list. The builder may join to-one relations only. */
export const adminList = async <Entity extends ObjectLiteral, Item>(
  builder: SelectQueryBuilder<Entity>,
  query: AdminListQuery,
  options: AdminListOptions,
  toItem: (entity: Entity) => Item,
): Promise<Page<Item>> => {
  const page = filterAndSort(builder, query, options)
    .clone()
    .offset((query.page - 1) * query.perPage)
    .limit(query.perPage);
  for (const relation of options.relations ?? []) {
    page.innerJoinAndSelect(`${page.alias}.${relation}`, relation);
  }
  const [entities, total] = await Promise.all([page.getMany(), countRows(builder)]);
  return {items: entities.map(entity => toItem(entity)), total, page: query.page};
};
