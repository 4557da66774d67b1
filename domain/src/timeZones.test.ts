import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import {expect, test, vi} from 'vitest';
import {DAY_MS, formatClockTime} from './time.ts';
import {resolveTimeZone} from './timeZones.ts';

vi.mock('date-fns-tz/getTimezoneOffset', {spy: true});

const importWithOutdatedZoneData = async () => {
  vi.resetModules();
  vi.mocked(getTimezoneOffset).mockReturnValueOnce(NaN);
  return import('./timeZones.ts');
};

const DAYS_OF_2025 = Array.from(
  {length: 365},
  (_, index) => Date.parse('2025-01-01T18:00:00Z') + index * DAY_MS,
);

test('current zone data is used as it is', () => {
  expect(resolveTimeZone('America/Mexico_City')).toBe('America/Mexico_City');
});

test.each([
  'America/Bahia_Banderas',
  'America/Chihuahua',
  'America/Ciudad_Juarez',
  'America/Mazatlan',
  'America/Merida',
  'America/Mexico_City',
  'America/Monterrey',
  'America/Ojinaga',
])('with outdated zone data, %s resolves to another zone with the same times', async timeZone => {
  const resolvedZone = (await importWithOutdatedZoneData()).resolveTimeZone(timeZone);
  const listTimes = zone => DAYS_OF_2025.map(instant => formatClockTime(instant, zone));

  expect(resolvedZone).not.toBe(timeZone);
  expect(listTimes(resolvedZone)).toEqual(listTimes(timeZone));
});
