import {
  type CalendarDate,
  dateInZone,
  formatMoney,
  type Language,
  SHOP_TIME_ZONE,
} from '@patli/domain';
import {serverNow} from '../api/http';
import {useLanguage} from './useText';

const LOCALES = {es: 'es-MX', en: 'en-US'};

const DATE_STYLES = {
  short: {day: 'numeric', month: 'short'},
  weekday: {weekday: 'short', day: 'numeric', month: 'short'},
  withYear: {day: 'numeric', month: 'short', year: 'numeric'},
  long: {weekday: 'long', day: 'numeric', month: 'long'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Zones default to the shop's, never to the browser's. */
export type Format = {
  money: (cents: number) => string;
  number: (value: number) => string;
  date: (date: CalendarDate, style: keyof typeof DATE_STYLES) => string;
  time: (instant: string, timeZone?: string) => string;
  /** The year shows only when it is not the current one. */
  day: (instant: string, timeZone?: string) => string;
  dayAndTime: (instant: string, timeZone?: string) => string;
  timeRange: (range: {start: string; end: string}, timeZone: string) => string;
};

const createFormat = (language: Language): Format => {
  const locale = LOCALES[language];
  const date: Format['date'] = (value, style) =>
    new Date(value).toLocaleDateString(locale, {...DATE_STYLES[style], timeZone: 'UTC'});
  const time: Format['time'] = (instant, timeZone = SHOP_TIME_ZONE) =>
    new Date(instant).toLocaleTimeString(locale, {timeStyle: 'short', hourCycle: 'h23', timeZone});
  const day: Format['day'] = (instant, timeZone) => {
    const value = dateInZone(Date.parse(instant), timeZone);
    const thisYear = dateInZone(serverNow(), timeZone).slice(0, 4);
    return date(value, value.startsWith(thisYear) ? 'weekday' : 'withYear');
  };
  return {
    money: cents => formatMoney(cents, language).replace(' ', '\u00a0'),
    number: value => value.toLocaleString(locale),
    date,
    time,
    day,
    dayAndTime: (instant, timeZone) => `${day(instant, timeZone)}, ${time(instant, timeZone)}`,
    timeRange: ({start, end}, timeZone) => `${time(start, timeZone)}–${time(end, timeZone)}`,
  };
};

const FORMATS = {es: createFormat('es'), en: createFormat('en')};

export const useFormat = (): Format => FORMATS[useLanguage()];
