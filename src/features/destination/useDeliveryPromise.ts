import {expressPromise, isAsapOffered, MINUTE_MS, nextAsapChange} from '@patli/domain';
import type {Zone} from '@patli/domain/api';
import {every, useServerNow} from '../api/http/serverClock';
import {useDestination} from './useDestination';

type DeliveryPromise =
  | {kind: 'asap'; arrivesBy: number; timeZone: string}
  /** `scheduled` is an express zone whose branch takes no ASAP orders at this hour. */
  | {kind: 'scheduled' | 'national' | 'unknown'};

export type DeliveryKind = DeliveryPromise['kind'];

const promiseFor = (zone: Zone | null, now: number): DeliveryPromise => {
  if (!zone) return {kind: 'unknown'};
  if (!zone.schedule) return {kind: 'national'};
  return isAsapOffered(zone.schedule, now)
    ? {kind: 'asap', arrivesBy: expressPromise(now), timeZone: zone.schedule.timeZone}
    : {kind: 'scheduled'};
};

/** What an order placed now can be promised. The arrival time moves every minute. */
export const useDeliveryPromise = (): DeliveryPromise =>
  promiseFor(useDestination().zone, useServerNow(every(MINUTE_MS)));

/** The same without the time, so it renders only when ASAP starts or stops. */
export const useDeliveryKind = (): DeliveryKind => {
  const {zone} = useDestination();
  const now = useServerNow(at => (zone?.schedule ? nextAsapChange(zone.schedule, at) : null));
  return promiseFor(zone, now).kind;
};
