import fc from 'fast-check';
import {expect, test} from 'vitest';
import {distanceKm} from './distance.ts';
import {locatePostcode} from './locatePostcode.ts';
import {MEXICAN_STATES, RANGES_BY_STATE} from './states.ts';

test.each([
  ['06700', 'Ciudad de México', 'Cuauhtémoc', 19.419, -99.162],
  ['04100', 'Ciudad de México', 'Coyoacán', 19.355, -99.163],
  ['44100', 'Jalisco', 'Guadalajara', 20.676, -103.347],
  ['53100', 'Estado de México', 'Naucalpan de Juárez', 19.51, -99.234],
  ['64000', 'Nuevo León', 'Monterrey', 25.671, -100.309],
  ['72000', 'Puebla', 'Puebla', 19.043, -98.198],
  ['76000', 'Querétaro', 'Querétaro', 20.593, -100.392],
  ['97000', 'Yucatán', 'Mérida', 20.967, -89.624],
])('%s is in %s, %s', (code, state, city, lat, lng) => {
  const place = locatePostcode(code);
  expect(place).toMatchObject({state, city, locality: city});
  expect(distanceKm(place, {lat, lng})).toBeLessThan(5);
});

test('a rural code has a state and a nearby town, but no city to fill in', () => {
  expect(locatePostcode('68725')).toMatchObject({
    state: 'Oaxaca',
    locality: 'Ixtlán de Juárez',
    city: null,
  });
});

test.each([
  ['01000', 'Ciudad de México'],
  ['16999', 'Ciudad de México'],
  ['20000', 'Aguascalientes'],
  ['43999', 'Hidalgo'],
  ['44000', 'Jalisco'],
  ['49999', 'Jalisco'],
  ['57999', 'Estado de México'],
  ['58000', 'Michoacán'],
  ['99999', 'Zacatecas'],
])('%s, at the edge of its block, is in %s', (code, state) => {
  expect(locatePostcode(code).state).toBe(state);
});

test.each(['', '6700', '067000', '0670a', '00000', '00999', '17000', '19999'])(
  '"%s" is nowhere',
  code => {
    expect(locatePostcode(code)).toBeNull();
  },
);

test('each of the 32 states has one unbroken block, starting on a whole thousand', () => {
  expect(MEXICAN_STATES).toHaveLength(32);
  for (const [state, ranges] of Object.entries(RANGES_BY_STATE)) {
    const starts = ranges.map(([from]) => from);
    expect(starts[0]).toMatch(/^\d\d000$/);
    expect(starts).toEqual([...new Set(starts)].sort());
    for (const from of starts.slice(1)) {
      expect(locatePostcode(String(from - 1).padStart(5, '0')).state).toBe(state);
    }
  }
});

test("no point strays from the rest of its state's", () => {
  for (const ranges of Object.values(RANGES_BY_STATE)) {
    const places = ranges.map(([from]) => locatePostcode(from));
    expect(places.filter(place => distanceKm(place, places[0]) > 600)).toEqual([]);
  }
});

test('Mexico City is about 461 km from Guadalajara', () => {
  expect(distanceKm({lat: 19.4326, lng: -99.1332}, {lat: 20.6767, lng: -103.3475})).toBeCloseTo(
    461,
    0,
  );
});

test('a distance is the same both ways, and at most half the globe', () => {
  const degrees = max => fc.double({min: -max, max, noNaN: true});
  const point = fc.record({lat: degrees(90), lng: degrees(180)});
  fc.assert(
    fc.property(point, point, (a, b) => {
      expect(distanceKm(a, a)).toBe(0);
      expect(distanceKm(a, b)).toBeCloseTo(distanceKm(b, a));
      expect(distanceKm(a, b)).toBeLessThan(20_016);
    }),
  );
});
