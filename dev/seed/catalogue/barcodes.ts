const withCheckDigit = (digits: string): string => {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, place) => total + Number(digit) * (place % 2 === 0 ? 3 : 1), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
};

const SPECIAL_BARCODES: Record<string, string[]> = {
  // The second has a wrong check digit: it can be typed, but no camera reads it.
  1001: ['7501000000012', '7501000000017'],
  3005: [withCheckDigit('04000003005')], // UPC-A
  6034: [withCheckDigit('7506034')], // EAN-8
};

export const barcodesOf = (sku: string): string[] =>
  SPECIAL_BARCODES[sku] ?? [withCheckDigit(`75010000${sku}`)];
