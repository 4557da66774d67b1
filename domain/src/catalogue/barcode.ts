/**
 * A barcode padded to 14 digits, the form in which codes compare: iOS reports a UPC-A with 13
 * digits and Android with 12. The check digit is not tested. Null when it is no barcode.
 */
export const barcodeKey = (text: string): string | null => {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d{8,14}$/.test(digits) ? digits.padStart(14, '0') : null;
};
