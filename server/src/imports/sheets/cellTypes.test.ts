import {expect, test} from 'vitest';
import {dateCell, pesosCell, quantityCell, yesNoCell} from './cellTypes.ts';

const read = (type, text) => {
  try {
    return type.read(text, text);
  } catch (error) {
    return error.faults[0].code;
  }
};

test.each([
  '04/01/2027',
  '4/1/27',
  '04-01-2027',
  '04.01.2027',
  '2027-01-04',
  '2027/1/4',
  '04/01/2027 12:00:00 a. m.',
  '2027-01-04T00:00:00Z',
  '04-ene-27',
  '4 de enero de 2027',
  '4 Jan 2027',
  '46391',
  'January 4, 2027',
])('%s is 4 January 2027', text => {
  expect(read(dateCell, text)).toBe('2027-01-04');
});

test.each(['31/02/2027', '01/14/2027', '4/1', '040127', '2027-01-04T03:00:00Z', 'lunes'])(
  '%s is not taken for a date',
  text => {
    expect(read(dateCell, text)).toBe('bad_date');
  },
);

test.each([
  ['$1,234.50', 123_450],
  ['1.234,50', 123_450],
  ['19.989999999999998', 1999],
  ['89.5000', 8950],
  ['1.23450E+03', 123_450],
  ['1.234', 'bad_price'],
  ['84.9150', 'bad_price'],
  ['0', 'bad_price'],
  ['15%', 'bad_price'],
  ['1000001', 'out_of_range'],
])('the price %s gives %s', (text, expected) => {
  expect(read(pesosCell, text)).toBe(expected);
});

test.each([
  ['0', 0],
  ['12.00', 12],
  ['1.200E+03', 1200],
  ['1,200', 1200],
  ['1.000', 'bad_quantity'],
  ['2.5', 'bad_quantity'],
  ['-1', 'bad_quantity'],
])('the quantity %s gives %s', (text, expected) => {
  expect(read(quantityCell, text)).toBe(expected);
});

test.each([
  ['SÍ', true],
  ['VERDADERO', true],
  ['0', false],
  ['No', false],
  ['¿no?', 'bad_yes_no'],
  ['tal vez', 'bad_yes_no'],
])('the answer %s gives %s', (text, expected) => {
  expect(read(yesNoCell, text)).toBe(expected);
});
