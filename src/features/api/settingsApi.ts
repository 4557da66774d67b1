import {MINUTE_MS} from '@patli/domain';
import type {Settings} from '@patli/domain/api';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from './http/client';

export const useSettings = (): UseQueryResult<Settings> =>
  useQuery({
    queryKey: ['settings'],
    queryFn: () => api.get<Settings>('/settings'),
    staleTime: 5 * MINUTE_MS,
    meta: {persist: true},
  });
