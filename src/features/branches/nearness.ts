import {type Coordinates, distanceKm} from '@patli/domain';
import type {Branch} from '@patli/domain/api';

/** `km` is null while the shopper's whereabouts are unknown. */
export type PlacedBranch = Branch & {km: number | null};

const SAME_CITY_KM = 25;
const MOST_FRAMED = 3;

/** Nearest first, or by name with nowhere to measure from. */
export const placeBranches = (
  branches: readonly Branch[],
  origin: Coordinates | null,
): PlacedBranch[] =>
  branches
    .map(branch => ({...branch, km: origin && distanceKm(origin, branch)}))
    .sort((a, b) => (a.km ?? 0) - (b.km ?? 0) || a.name.localeCompare(b.name, 'es'));

/** What the map first shows: the shopper, the nearest branch, and the next ones if in town. */
export const overviewOf = (
  placed: readonly PlacedBranch[],
  origin: Coordinates | null,
): readonly Coordinates[] => {
  if (!origin) return placed;
  const nearest = placed.slice(0, MOST_FRAMED);
  return [origin, ...nearest.filter(({km}, index) => index === 0 || (km ?? 0) <= SAME_CITY_KM)];
};

/** A postcode places someone to a kilometre at best, so its distances have no finer part. */
export const formatDistance = (km: number, isApproximate: boolean): string => {
  if (isApproximate || km >= 9.95)
    return `${Math.max(1, Math.round(km)).toLocaleString('es-MX')} km`;
  const metres = Math.max(1, Math.round(km * 20)) * 50;
  return metres < 1000 ? `${metres} m` : `${km.toFixed(1)} km`;
};
