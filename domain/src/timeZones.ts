import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';

/** Today's rules for the zones that tzdata 2022f and 2022g changed, in terms that older data has. */
const EQUIVALENT_ZONES: Record<string, string> = {
  'America/Bahia_Banderas': '-06:00',
  'America/Chihuahua': '-06:00',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Mazatlan': '-07:00',
  'America/Merida': '-06:00',
  'America/Mexico_City': '-06:00',
  'America/Monterrey': '-06:00',
  'America/Ojinaga': 'America/Chicago',
};

// tzdata 2022g added this zone.
const hasOutdatedZoneData = Number.isNaN(getTimezoneOffset('America/Ciudad_Juarez'));

/**
 * The zone to pass to date-fns-tz for `timeZone`. Hermes reads the phone's own zone data, and a
 * phone last updated before December 2022 still applies the daylight saving that Mexico abolished.
 */
export const resolveTimeZone = (timeZone: string): string =>
  hasOutdatedZoneData ? (EQUIVALENT_ZONES[timeZone] ?? timeZone) : timeZone;
