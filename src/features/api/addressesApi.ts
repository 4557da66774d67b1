import type {Address, AddressPatch, Page} from '@patli/domain/api';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useRef} from 'react';
import {useIsSignedIn} from '../session/useUser';
import {isUnanswered} from './http/apiError';
import {api} from './http/client';
import {queryClient} from './http/queryClient';

const queryKey = ['addresses'];

const changeList = (change: (list: Address[]) => Address[]): void => {
  queryClient.setQueryData<Address[]>(queryKey, list => list && change(list));
};

// Also after a failure: the server may have made a change whose reply was lost.
const reloadList = (): void => void queryClient.invalidateQueries({queryKey});

const fetchAddresses = async (): Promise<Address[]> =>
  (await api.get<Page<Address>>('/addresses')).items;

/** The default address comes first. */
export const useAddresses = (): UseQueryResult<Address[]> =>
  useQuery({
    queryKey,
    queryFn: fetchAddresses,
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

const IDENTIFYING_FIELDS = ['label', 'street', 'extNo', 'postcode'] as const;

const findSavedAddressId = async (body: AddressPatch): Promise<string | undefined> => {
  const addresses = await fetchAddresses();
  return addresses.find(address =>
    IDENTIFYING_FIELDS.every(field => address[field] === body[field]?.trim()),
  )?.id;
};

/** Updates the address with `id`, or creates one when `id` is undefined. */
export const useSaveAddress = (): UseMutationResult<
  Address,
  Error,
  AddressPatch & {id?: string}
> => {
  // A POST whose response was lost may have created the address already.
  const hasUnansweredRequest = useRef(false);
  return useMutation({
    mutationFn: async ({id, ...body}) => {
      const savedId = id ?? (hasUnansweredRequest.current ? await findSavedAddressId(body) : null);
      return savedId
        ? api.patch<Address>(`/addresses/${savedId}`, body)
        : api.post<Address>('/addresses', body);
    },
    onSuccess: saved => changeList(list => withSaved(list, saved)),
    onError: error => {
      if (isUnanswered(error)) hasUnansweredRequest.current = true;
    },
    onSettled: reloadList,
  });
};

export const useDeleteAddress = (): UseMutationResult<void, Error, string> =>
  useMutation({
    mutationFn: id => api.delete(`/addresses/${id}`),
    onSuccess: (_, id) => changeList(list => list.filter(address => address.id !== id)),
    onSettled: reloadList,
  });
