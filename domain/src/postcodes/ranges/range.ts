/**
 * Postcodes from `from` up to the next range. Those up to `cityUntil` lie in the locality itself,
 * and the rest only near it. Town coordinates are from GeoNames (CC BY): see docs/postcodes.md.
 */
type PostcodeRange = [from: string, locality: string, lat: number, lng: number, cityUntil?: string];

export type RangesByState = Record<string, PostcodeRange[]>;
