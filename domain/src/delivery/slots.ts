import {HOUR_MS, MINUTE_MS} from '../time.ts';
import {type Interval, openIntervals, type Schedule} from './hours.ts';

export const SLOT_HOLD_MS = 10 * MINUTE_MS;
const SLOT_DAYS = 3;

/** A slot can be booked while it starts between 60 minutes and 72 hours from now. */
export const isSlotInReach = (start: number, now: number): boolean =>
  start >= now + HOUR_MS && start <= now + SLOT_DAYS * 24 * HOUR_MS;

/** The one-hour slots, on the hour, that fit a branch's opening hours and can be booked now. */
export const bookableSlots = (schedule: Schedule, now: number): Interval[] =>
  openIntervals(schedule, now, SLOT_DAYS).flatMap(open => {
    const slots: Interval[] = [];
    const first = Math.ceil(open.start / HOUR_MS) * HOUR_MS;
    for (let start = first; start + HOUR_MS <= open.end; start += HOUR_MS) {
      if (isSlotInReach(start, now)) slots.push({start, end: start + HOUR_MS});
    }
    return slots;
  });
