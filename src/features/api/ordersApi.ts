import {isOpenStatus} from '@patli/domain';
import type {Order, Page, PaymentMethodBody} from '@patli/domain/api';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useIsSignedIn} from '../session/useUser';
import {api} from './http/client';
import {pagedList, queryClient} from './http/queryClient';

export const orderKeys = {
  all: ['orders'],
  list: ['orders', 'list'],
  open: ['orders', 'open'],
  one: (id: string): string[] => ['orders', 'one', id],
  byIdempotencyKey: ['orders', 'byIdempotencyKey'],
};

type OrderPages = InfiniteData<Page<Order>>;

// A new order pushes older ones onto the next page, where they would show twice.
const flatten = ({pages}: OrderPages): Order[] => [
  ...new Map(pages.flatMap(page => page.items).map(order => [order.id, order])).values(),
];

export const useOrders = (): UseInfiniteQueryResult<Order[]> =>
  useInfiniteQuery({
    queryKey: orderKeys.list,
    queryFn: ({pageParam, signal}) =>
      api.get<Page<Order>>('/orders', {params: {page: pageParam}, signal}),
    ...pagedList,
    select: flatten,
    enabled: useIsSignedIn(),
    meta: {persist: true},
  });

export const useOpenOrders = (): Order[] => {
  const isSignedIn = useIsSignedIn();
  const {data} = useQuery({
    queryKey: orderKeys.open,
    queryFn: async ({signal}) =>
      (await api.get<Page<Order>>('/orders', {params: {open: true}, signal})).items,
    enabled: isSignedIn,
    meta: {persist: true},
  });
  return isSignedIn && data ? data.filter(order => isOpenStatus(order.status)) : [];
};

const findListed = (id: string): Order | undefined => {
  const pages = queryClient.getQueryData<OrderPages>(orderKeys.list);
  const open = queryClient.getQueryData<Order[]>(orderKeys.open) ?? [];
  return [...open, ...(pages ? flatten(pages) : [])].find(order => order.id === id);
};

export const fetchOrder = (id: string): Promise<Order> => api.get(`/orders/${id}`);

export const useOrder = (id: string): UseQueryResult<Order> =>
  useQuery({
    queryKey: orderKeys.one(id),
    queryFn: () => fetchOrder(id),
    initialData: () => findListed(id),
    initialDataUpdatedAt: 0,
    enabled: useIsSignedIn(),
    meta: {persist: true},
  });

/** A read already under way may predate the change, so it is dropped first. */
export const reloadOrders = async (): Promise<void> => {
  await queryClient.cancelQueries({queryKey: orderKeys.all});
  await queryClient.invalidateQueries({queryKey: orderKeys.all});
};

/** Unlike `reloadOrders`, it lets requests in flight finish, so it is safe to call repeatedly. */
export const pollOrders = (): Promise<void> =>
  queryClient.invalidateQueries({queryKey: orderKeys.all}, {cancelRefetch: false});

export const rememberOrder = (order: Order): void => {
  queryClient.setQueryData(orderKeys.one(order.id), order);
  queryClient.setQueryData<Order[]>(orderKeys.open, open =>
    open?.map(other => (other.id === order.id ? order : other)),
  );
};

/** A refusal often means that the order has moved on, so it is read again either way. */
export const useOrderChange = <Input = void>(
  mutationFn: (input: Input) => Promise<Order>,
): UseMutationResult<Order, Error, Input> =>
  useMutation({mutationFn, onSuccess: rememberOrder, onSettled: () => void reloadOrders()});

export const useCancelOrder = (id: string): UseMutationResult<Order, Error, void> =>
  useOrderChange(() => api.post(`/orders/${id}/cancel`));

export const useAbandonPayment = (id: string): UseMutationResult<Order, Error, void> =>
  useOrderChange(() => api.post(`/orders/${id}/abandon-payment`));

export const usePayOnDelivery = (id: string): UseMutationResult<Order, Error, PaymentMethodBody> =>
  useOrderChange(body => api.post(`/orders/${id}/payment-method`, body));
