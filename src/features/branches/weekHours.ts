import {
  type CalendarDate,
  dateInZone,
  type DayHours,
  type Schedule,
  shiftDate,
  weekdayOf,
  WEEKDAYS,
} from '@patli/domain';

export type OpeningDay = {date: CalendarDate; hours: DayHours | 'closed' | 'allDay'};

const unpadded = (clock: string): string => clock.replace(/^0/, '');

const readDay = (day: DayHours | null | undefined): OpeningDay['hours'] => {
  if (!day) return 'closed';
  if (day.open === '00:00' && ['00:00', '24:00'].includes(day.close)) return 'allDay';
  return {open: unpadded(day.open), close: unpadded(day.close)};
};

/** Seven days of hours, from what is today at the branch. */
export const weekAhead = ({hours, timeZone}: Schedule, now: number): OpeningDay[] =>
  WEEKDAYS.map((_, offset) => {
    const date = shiftDate(dateInZone(now, timeZone), offset);
    return {date, hours: readDay(hours[weekdayOf(date)])};
  });
