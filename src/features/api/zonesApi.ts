import {DAY_MS, isPostcode, MINUTE_MS} from '@patli/domain';
import type {PostcodeInfo, Zone} from '@patli/domain/api';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from './http/client';

const ZONE_RETRY_INTERVAL_MS = 5000;

export const useZone = (postcode: string | null | undefined): UseQueryResult<Zone> =>
  useQuery({
    queryKey: ['zone', postcode],
    queryFn: () => api.get<Zone>(`/zones/${postcode}`),
    enabled: isPostcode(postcode ?? ''),
    staleTime: 5 * MINUTE_MS,
    // Most consumers have no Retry control, so a failed lookup repeats until it succeeds.
    refetchInterval: query => query.state.status === 'error' && ZONE_RETRY_INTERVAL_MS,
    meta: {persist: true},
  });

export const usePostcodeInfo = (postcode: string): UseQueryResult<PostcodeInfo> =>
  useQuery({
    queryKey: ['postcode', postcode],
    queryFn: () => api.get<PostcodeInfo>(`/postcodes/${postcode}`),
    enabled: isPostcode(postcode),
    staleTime: DAY_MS,
  });
