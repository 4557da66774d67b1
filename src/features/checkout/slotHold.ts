import {isSlotInReach, MINUTE_MS} from '@patli/domain';
import type {Address, SlotHold, SlotsPage} from '@patli/domain/api';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {api} from '../api/http/client';
import {queryClient} from '../api/http/queryClient';
import {every, useServerNow} from '../api/http/serverClock';
import {useDestination} from '../destination/useDestination';
import {type HeldSlot, holdChanged} from '../redux/checkoutSlice';
import {store, useAppSelector} from '../redux/store';

// One after another, so that a slow release cannot undo the next booking.
const scope = {id: 'slotHold'};

const reloadSlots = (): void => void queryClient.invalidateQueries({queryKey: ['slots']});

const clearHold = (): void => void store.dispatch(holdChanged(null));

export const useSlots = (postcode: string): UseQueryResult<SlotsPage> =>
  useQuery({
    queryKey: ['slots', postcode],
    queryFn: ({signal}) => api.get<SlotsPage>('/slots', {params: {postcode}, signal}),
    staleTime: 0,
  });

export const useBookSlot = ({
  id: addressId,
  postcode,
}: Address): UseMutationResult<SlotHold, Error, string> =>
  useMutation({
    scope,
    mutationFn: (slotId: string) => api.post<SlotHold>(`/slots/${slotId}/book`),
    onSuccess: hold => store.dispatch(holdChanged({...hold, addressId, postcode})),
    onSettled: reloadSlots,
  });

/** If the server cannot be told, the hold runs out by itself. */
export const useReleaseSlot = (): (() => void) =>
  useMutation({
    scope,
    mutationFn: () => api.delete('/slots/hold'),
    onMutate: clearHold,
    onSettled: () => {
      // A booking that was in flight has stored its hold since `onMutate`.
      clearHold();
      reloadSlots();
    },
  }).mutate;

/** Once its hold has lapsed, a slot stays chosen only while it can still be booked. */
const stillServes = (hold: HeldSlot, address: Address, now: number): boolean =>
  hold.addressId === address.id &&
  hold.postcode === address.postcode &&
  (now < Date.parse(hold.expiresAt) || isSlotInReach(Date.parse(hold.start), now));

/** Drops a hold that no longer serves, wherever in the app the shopper is. */
export const useHoldUpkeep = (): void => {
  const hold = useAppSelector(state => state.checkout.hold);
  const {address} = useDestination();
  const release = useReleaseSlot();
  const now = useServerNow(at => hold && every(MINUTE_MS)(at));
  const isStray = hold && address && !stillServes(hold, address, now);
  useEffect(() => {
    if (isStray) release();
  }, [isStray, release]);
};
