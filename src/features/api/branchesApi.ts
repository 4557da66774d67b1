import type {Branch, Page} from '@patli/domain/api';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from './http/client';

/** Every branch in one reply, so that the shopper's position never has to leave the phone. */
export const useBranches = (): UseQueryResult<Branch[]> =>
  useQuery({
    queryKey: ['branches'],
    queryFn: async ({signal}) => (await api.get<Page<Branch>>('/branches', {signal})).items,
    meta: {persist: true},
  });
