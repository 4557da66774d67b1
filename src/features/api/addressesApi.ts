import type {Address, AddressPatch, Page} from '@patli/domain/api';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useIsSignedIn} from '../session/useUser';
import {api} from './http/client';
import {queryClient} from './http/queryClient';

const queryKey = ['addresses'];

const changeList = (change: (list: Address[]) => Address[]): void => {
  queryClient.setQueryData<Address[]>(queryKey, list => list && change(list));
};

// Also after a failure: the server may have made a change whose reply was lost.
const reloadList = (): void => void queryClient.invalidateQueries({queryKey});

/** The default address comes first. */
export const useAddresses = (): UseQueryResult<Address[]> =>
  useQuery({
    queryKey,
    queryFn: async () => (await api.get<Page<Address>>('/addresses')).items,
    enabled: useIsSignedIn(),
    meta: {persist: true},
  });

const withSaved = (list: Address[], saved: Address): Address[] => {
  const others = list.filter(({id}) => id !== saved.id);
  if (saved.isDefault) return [saved, ...others.map(other => ({...other, isDefault: false}))];
  return others.length === list.length
    ? [...list, saved]
    : list.map(address => (address.id === saved.id ? saved : address));
};

/** Changes the address with that `id`, or adds one. */
export const useSaveAddress = (): UseMutationResult<Address, Error, AddressPatch & {id?: string}> =>
  useMutation({
    mutationFn: ({id, ...body}) =>
      id ? api.patch<Address>(`/addresses/${id}`, body) : api.post<Address>('/addresses', body),
    onSuccess: saved => changeList(list => withSaved(list, saved)),
    onSettled: reloadList,
  });

export const useDeleteAddress = (): UseMutationResult<void, Error, string> =>
  useMutation({
    mutationFn: id => api.delete(`/addresses/${id}`),
    onSuccess: (_, id) => changeList(list => list.filter(address => address.id !== id)),
    onSettled: reloadList,
  });
