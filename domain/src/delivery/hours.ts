import {dateInZone, DAY_MS, instantInZone, shiftDate, type Weekday, weekdayOf} from '../time.ts';

/** HH:mm. A `close` at or before `open` falls on the next day, so 00:00–00:00 is all day. */
export type DayHours = {open: string; close: string};
/** A day that is missing or null is closed. */
export type OpeningHours = Partial<Record<Weekday, DayHours | null>>;
export type Schedule = {hours: OpeningHours; timeZone: string};
export type Interval = {start: number; end: number};

/** The stretches of unbroken opening that end after `now`, followed for `days` days from today. */
export const openIntervals = (
  {hours, timeZone}: Schedule,
  now: number,
  days: number,
): Interval[] => {
  const today = dateInZone(now, timeZone);
  const intervals: Interval[] = [];
  for (let offset = -1; offset <= days; offset++) {
    const date = shiftDate(today, offset);
    const day = hours[weekdayOf(date)];
    if (!day) continue;
    const close = day.close === '24:00' ? '00:00' : day.close;
    const start = instantInZone(date, day.open, timeZone);
    const end = instantInZone(close <= day.open ? shiftDate(date, 1) : date, close, timeZone);
    const previous = intervals[intervals.length - 1];
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else intervals.push({start, end});
  }
  return intervals.filter(interval => interval.end > now);
};

export type OpenState =
  /** `closesAt` is null when the branch stays open for the next 24 hours. */
  {isOpen: true; closesAt: number | null} | {isOpen: false; opensAt: number | null};

export const openState = (schedule: Schedule, now: number): OpenState => {
  const next = openIntervals(schedule, now, 1)[0] ?? openIntervals(schedule, now, 7)[0];
  if (!next || next.start > now) return {isOpen: false, opensAt: next?.start ?? null};
  return {isOpen: true, closesAt: next.end - now > DAY_MS ? null : next.end};
};

/** The first instant after `now` at which the branch opens, or null if there is none within a week. */
export const findNextOpening = (schedule: Schedule, now: number): number | null =>
  openIntervals(schedule, now, 7).find(interval => interval.start > now)?.start ?? null;
