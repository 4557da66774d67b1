import {expect, test} from 'vitest';
import {barcodeKey} from './barcode.ts';

test('a UPC-A is the same code from iOS and from Android', () => {
  expect(barcodeKey('0036000291452')).toBe('00036000291452');
  expect(barcodeKey('036000291452')).toBe('00036000291452');
});

test('a wrong check digit and printed spacing are accepted', () => {
  expect(barcodeKey('7 501000 000017')).toBe('07501000000017');
});

test.each(['1234567', '123456789012345', '7.50101E+12', 'aspirina'])('%s is no barcode', text => {
  expect(barcodeKey(text)).toBeNull();
});
