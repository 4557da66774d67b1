import {
  type CalendarDate,
  dateInZone,
  formatClockTime,
  formatMoney,
  type Language,
  shiftDate,
} from '@patli/domain';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {parseISO} from 'date-fns/parseISO';
import {serverNow} from '../api/http/serverClock';
import {i18n} from './i18n';
import {useLanguage} from './language';

const LOCALES = {es, en: enUS};

const DATE_STYLES = {
  weekday: {es: 'EEEE', en: 'EEEE'},
  tab: {es: 'EEE d', en: 'EEE d'},
  short: {es: 'd MMM', en: 'MMM d'},
  dayMonth: {es: "d 'de' MMMM", en: 'MMMM d'},
  long: {es: "EEEE d 'de' MMMM", en: 'EEEE, MMMM d'},
  withYear: {es: 'd MMM yyyy', en: 'MMM d, yyyy'},
  month: {es: 'MMMM', en: 'MMMM'},
  monthYear: {es: "MMMM 'de' yyyy", en: 'MMMM yyyy'},
} satisfies Record<string, Record<Language, string>>;
type DateStyle = keyof typeof DATE_STYLES;

/** Milliseconds, or the API's ISO text. */
type Instant = number | string;

/** Zones default to the shop's, never to the phone's. */
export type Format = {
  /** A no-break space keeps the currency code on the line of its figure. */
  money: (cents: number) => string;
  time: (instant: Instant, timeZone?: string) => string;
  timeRange: (range: {start: Instant; end: Instant}, timeZone?: string) => string;
  date: (instant: Instant, style: DateStyle, timeZone?: string) => string;
  calendarDate: (date: CalendarDate, style: DateStyle) => string;
  /** "today", "tomorrow" or "yesterday", and any other day in `style`. */
  day: (instant: Instant, style: DateStyle, timeZone?: string) => string;
};

export const createFormat = (language: Language): Format => {
  const t = i18n.getFixedT(language);
  const dateOf = (instant: Instant, timeZone?: string): CalendarDate =>
    dateInZone(new Date(instant).getTime(), timeZone);
  const calendarDate: Format['calendarDate'] = (date, style) =>
    format(parseISO(date), DATE_STYLES[style][language], {locale: LOCALES[language]});

  return {
    money: cents => formatMoney(cents, language).replace(' ', '\u00A0'),
    time: formatClockTime,
    timeRange: ({start, end}, timeZone) =>
      `${formatClockTime(start, timeZone)} – ${formatClockTime(end, timeZone)}`,
    date: (instant, style, timeZone) => calendarDate(dateOf(instant, timeZone), style),
    calendarDate,
    day: (instant, style, timeZone) => {
      const date = dateOf(instant, timeZone);
      const today = dateOf(serverNow(), timeZone);
      if (date === today) return t('today');
      if (date === shiftDate(today, 1)) return t('tomorrow');
      return date === shiftDate(today, -1) ? t('yesterday') : calendarDate(date, style);
    },
  };
};

const FORMATS = {es: createFormat('es'), en: createFormat('en')};

export const useFormat = (): Format => FORMATS[useLanguage()];

/** Spanish writes days and months in lower case, except at the start of a line. */
export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
