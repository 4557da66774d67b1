import {expect, test} from 'vitest';
import {formatAddress, formatStreetLine, formatTownLine} from './address.ts';

const home = {
  street: 'Colima',
  extNo: '214',
  intNo: null,
  neighbourhood: 'Roma Norte',
  postcode: '06700',
  city: 'Cuauhtémoc',
  state: 'Ciudad de México',
};

test('an address runs from the street to the state', () => {
  expect(formatAddress(home)).toBe('Colima 214, Roma Norte, 06700 Cuauhtémoc, Ciudad de México');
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
