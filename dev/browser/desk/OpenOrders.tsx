import {nextStep} from '@patli/domain';
import type {Order, Page, Session} from '@patli/domain/api';
import {useMutation, useQuery} from '@tanstack/react-query';
import axios from 'axios';
import type {ReactNode} from 'react';
import logins from '../../accounts.json';
import {previewSettings} from '../previewSettings';

const POLL_MS = 2000;

const operator = axios.create({baseURL: previewSettings.apiUrl});
const {common: headers} = operator.defaults.headers;

const readOpenOrders = async (): Promise<Order[]> => {
  const login = logins.find(({role}) => role === 'operator');
  headers.Authorization ??= `Bearer ${(await operator.post<Session>('/auth/login', login)).data.token}`;
  try {
    const params = {open: true, sort: 'createdAt', order: 'desc', perPage: 4};
    return (await operator.get<Page<Order>>('/admin/orders', {params})).data.items;
  } catch (error) {
    delete headers.Authorization;
    throw error;
  }
};

const spaced = (status: string): string => status.replaceAll('_', ' ');

export const OpenOrders = (): ReactNode => {
  const orders = useQuery({
    queryKey: ['open'],
    queryFn: readOpenOrders,
    refetchInterval: POLL_MS,
    retry: false,
  });
  const advance = useMutation({
    mutationFn: ({id, status}: Order) =>
      operator.post(`/admin/orders/${id}/status`, {status: nextStep(status)}),
    onSettled: () => orders.refetch(),
  });
  const error = orders.error ?? advance.error;
  return (
    <section>
      <h2>Open orders</h2>
      {error && <p role="alert">{error.message}</p>}
      {orders.data?.length === 0 && <p>Place an order in the app, then move it along from here.</p>}
      {orders.data?.map(order => {
        const next = nextStep(order.status);
        return (
          <div key={order.id} className="row">
            <span>
              <b>{order.folio}</b>
              {spaced(order.status)}
            </span>
            {next && (
              <button disabled={advance.isPending} onClick={() => advance.mutate(order)}>
                Mark {spaced(next)}
              </button>
            )}
          </div>
        );
      })}
    </section>
  );
};
