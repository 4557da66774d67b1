import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {memoize} from './memoize.ts';
import {resolveTimeZone} from './timeZones.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Offers and daily reports follow this zone's calendar. */
export const SHOP_TIME_ZONE = 'America/Mexico_City';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** A day with no zone, written yyyy-MM-dd. */
export type CalendarDate = string;

// Each conversion makes several `Intl` calls, and opening hours repeat the same few all day.
const formatDateOfMinute = memoize((epochMinute: number, timeZone: string) =>
  formatInTimeZone(epochMinute * MINUTE_MS, resolveTimeZone(timeZone), 'yyyy-MM-dd'),
);
const parseZonedTime = memoize((localTime: string, timeZone: string) =>
  fromZonedTime(localTime, resolveTimeZone(timeZone)).getTime(),
);

export const dateInZone = (instant: number, timeZone: string = SHOP_TIME_ZONE): CalendarDate =>
  formatDateOfMinute(Math.floor(instant / MINUTE_MS), timeZone);

/** The time of day in `timeZone`, written H:mm. `instant` is in milliseconds or ISO 8601. */
export const formatClockTime = (
  instant: number | string,
  timeZone: string = SHOP_TIME_ZONE,
): string => formatInTimeZone(instant, resolveTimeZone(timeZone), 'H:mm');

/** The instant at which clocks in `timeZone` show `date` and `clock` (HH:mm). */
export const instantInZone = (
  date: CalendarDate,
  clock: string,
  timeZone: string = SHOP_TIME_ZONE,
): number => parseZonedTime(`${date}T${clock}:00`, timeZone);

export const shiftDate = (date: CalendarDate, days: number): CalendarDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

const daysSinceMonday = (date: CalendarDate): number => (new Date(date).getUTCDay() + 6) % 7;

export const weekdayOf = (date: CalendarDate): Weekday => WEEKDAYS[daysSinceMonday(date)]!;

/** The Monday-to-Sunday week that holds `date`. */
export const weekOf = (date: CalendarDate): {startsAt: CalendarDate; endsAt: CalendarDate} => {
  const startsAt = shiftDate(date, -daysSinceMonday(date));
  return {startsAt, endsAt: shiftDate(startsAt, 6)};
};
