import {MAX_PER_PAGE, type Page} from '@patli/domain/api';
import type {DataProvider, GetListParams} from 'react-admin';
import {type Query, request} from './http';

const readList = async <Item>(
  resource: string,
  query: Query,
): Promise<{data: Item[]; total: number}> => {
  const {items, total} = await request<Page<Item>>('GET', `/admin/${resource}`, {query});
  return {data: items, total};
};

// A list that nobody has sorted asks for `id`, and gets the server's own order instead.
const listQuery = ({filter, pagination, sort}: GetListParams): Query => ({
  ...filter,
  ...pagination,
  ...(sort && sort.field !== 'id' && {sort: sort.field, order: sort.order.toLowerCase()}),
});

/** Sends only what the operator changed, so that a colleague's edit to another field survives. */
export const patchChanges = <Reply>(
  path: string,
  before: Record<string, unknown>,
  after: object,
): Promise<Reply> => {
  const changes = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
  );
  return request('PATCH', path, {body: Object.fromEntries(changes)});
};

const noBulkRoute = (): Promise<never> => Promise.reject(new Error('The API has no bulk edits'));

export const dataProvider: DataProvider = {
  getList: (resource, params) => readList(resource, listQuery(params)),
  getMany: (resource, {ids}) => readList(resource, {ids: ids.join(), perPage: MAX_PER_PAGE}),
  getManyReference: (resource, params) =>
    readList(resource, {...listQuery(params), [params.target]: params.id}),
  getOne: async (resource, {id}) => ({
    data: await request('GET', `/admin/${resource}/${encodeURIComponent(id)}`),
  }),
  create: async (resource, {data}) => ({
    data: await request('POST', `/admin/${resource}`, {body: data}),
  }),
  update: async (resource, {id, data, previousData}) => ({
    data: await patchChanges(`/admin/${resource}/${id}`, previousData, data),
  }),
  delete: async (resource, {id, previousData}) => {
    await request('DELETE', `/admin/${resource}/${id}`);
    return {data: previousData!};
  },
  updateMany: noBulkRoute,
  deleteMany: noBulkRoute,
};
