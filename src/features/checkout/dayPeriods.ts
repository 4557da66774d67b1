import {formatClockTime} from '@patli/domain';

/** Four periods of `PERIOD_HOURS` each, from midnight. */
const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'] as const;
const PERIOD_HOURS = 6;

export type DayPeriod = (typeof DAY_PERIODS)[number];

/** Groups one day's `slots` by the period of their start in `timeZone`. Omits empty periods. */
export const groupByDayPeriod = <Slot extends {start: string}>(
  slots: readonly Slot[],
  timeZone: string,
): {period: DayPeriod; slots: Slot[]}[] => {
  const periods = slots.map(({start}) => {
    const hour = parseInt(formatClockTime(start, timeZone), 10);
    return DAY_PERIODS[Math.floor(hour / PERIOD_HOURS)];
  });
  return DAY_PERIODS.filter(period => periods.includes(period)).map(period => ({
    period,
    slots: slots.filter((_, index) => periods[index] === period),
  }));
};
