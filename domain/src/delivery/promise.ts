import {dateInZone, DAY_MS, instantInZone, MINUTE_MS, shiftDate, weekdayOf} from '../time.ts';
import {openState, type Schedule} from './hours.ts';
import {NATIONAL_BUSINESS_DAYS} from './modes.ts';

export const EXPRESS_MINUTES = 90;
const LAST_CALL_MINUTES = 30;
const CARRIER_DAY_END = '20:00';

/** ASAP runs while the branch is open, until 30 minutes before it closes. */
export const isAsapOffered = (schedule: Schedule, now: number): boolean => {
  const state = openState(schedule, now);
  if (!state.isOpen) return false;
  return state.closesAt === null || now <= state.closesAt - LAST_CALL_MINUTES * MINUTE_MS;
};

/** When to ask `isAsapOffered` again. Null for a branch that never opens. */
export const nextAsapChange = (schedule: Schedule, now: number): number | null => {
  const state = openState(schedule, now);
  if (!state.isOpen) return state.opensAt;
  const closesAt = state.closesAt ?? now + DAY_MS;
  const lastCall = closesAt - LAST_CALL_MINUTES * MINUTE_MS;
  return now <= lastCall ? lastCall + 1 : closesAt;
};

export const expressPromise = (confirmedAt: number): number =>
  confirmedAt + EXPRESS_MINUTES * MINUTE_MS;

/** The evening of the last business day of the national estimate. */
export const nationalPromise = (confirmedAt: number): number => {
  let date = dateInZone(confirmedAt);
  for (let left: number = NATIONAL_BUSINESS_DAYS.max; left > 0;) {
    date = shiftDate(date, 1);
    if (!['sat', 'sun'].includes(weekdayOf(date))) left--;
  }
  return instantInZone(date, CARRIER_DAY_END);
};
