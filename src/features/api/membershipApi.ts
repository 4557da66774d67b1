import type {Membership} from '@patli/domain/api';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {usePostcode} from '../destination/useDestination';
import {freeUnitsReceived} from '../redux/cartSlice';
import {store} from '../redux/store';
import {userUpdated} from '../session/sessionSlice';
import {useIsSignedIn} from '../session/useUser';
import {api} from './http/client';
import {queryClient} from './http/queryClient';

/** Prices everywhere follow the user's `memberSince`, and the cart follows the free units. */
const publish = (membership: Membership): Membership => {
  const {memberSince, rewards} = membership;
  const units = rewards.map(reward => [reward.productId, reward.freeAvailable]);
  store.dispatch(userUpdated({memberSince}));
  store.dispatch(freeUnitsReceived(Object.fromEntries(units)));
  return membership;
};

/** Idle for a guest. A customer who has not joined gets the programme with no progress. */
export const useMembership = (): UseQueryResult<Membership> => {
  const postcode = usePostcode();
  return useQuery({
    queryKey: ['membership', postcode],
    queryFn: ({signal}) =>
      api.get<Membership>('/membership', {params: {postcode}, signal}).then(publish),
    enabled: useIsSignedIn(),
    meta: {persist: true},
  });
};

type MembershipChange = UseMutationResult<Membership, Error, void>;

const useMembershipChange = (mutationFn: () => Promise<Membership>): MembershipChange =>
  useMutation({
    mutationFn,
    onSuccess: async membership => {
      await queryClient.cancelQueries({queryKey: ['membership']});
      queryClient.setQueriesData({queryKey: ['membership']}, publish(membership));
    },
  });

export const useJoinClub = (): MembershipChange =>
  useMembershipChange(() => api.post('/membership'));

export const useLeaveClub = (): MembershipChange =>
  useMembershipChange(() => api.delete('/membership'));
