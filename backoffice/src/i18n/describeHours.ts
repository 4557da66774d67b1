import {type DayHours, type OpeningHours, WEEKDAYS} from '@patli/domain';
import type {Translate} from './useText';

export type DayKind = 'open' | 'allDay' | 'closed';

export const kindOfDay = (day: DayHours | null | undefined): DayKind => {
  if (!day) return 'closed';
  return day.open === '00:00' && ['00:00', '24:00'].includes(day.close) ? 'allDay' : 'open';
};

/** One line for each run of days with the same hours: "Mon–Fri 08:00–22:00". */
export const describeHours = (hours: OpeningHours, t: Translate): string[] => {
  const runs: {days: string[]; text: string}[] = [];
  for (const weekday of WEEKDAYS) {
    const day = hours[weekday];
    const kind = kindOfDay(day);
    const text = day && kind === 'open' ? `${day.open}–${day.close}` : t(`hours.${kind}`);
    const name = t(`weekdays.${weekday}`).slice(0, 3);
    const run = runs.at(-1);
    if (run?.text === text) run.days[1] = name;
    else runs.push({days: [name], text});
  }
  return runs.map(({days, text}) => `${days.join('–')} ${text}`);
};
