import {expect, test} from 'vitest';
import {formatStreetLine, formatTownLine} from './address.ts';

const home = {
  street: 'Colima',
  extNo: '214',
  intNo: null,
  neighbourhood: 'Roma Norte',
  postcode: '06700',
  city: 'Cuauhtémoc',
  state: 'Ciudad de México',
};

test('the street line omits a null interior number', () => {
  expect(formatStreetLine(home)).toBe('Colima 214, Roma Norte');
});

test('the town line has the postcode, city and state', () => {
  expect(formatTownLine(home)).toBe('06700 Cuauhtémoc, Ciudad de México');
});

test.each([
  ['3', 'int. 3'],
  ['B-12', 'int. B-12'],
  ['Int. 3', 'Int. 3'],
  ['Depto 402', 'Depto 402'],
])('the interior number %s reads "%s"', (intNo, text) => {
  expect(formatStreetLine({...home, intNo})).toBe(`Colima 214, ${text}, Roma Norte`);
});

test('a city that shares the name of its state is named once', () => {
  expect(formatTownLine({postcode: '72000', city: 'Puebla', state: 'Puebla'})).toBe('72000 Puebla');
});
