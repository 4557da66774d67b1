import {isPostcode} from '../people/contact.ts';
import type {Coordinates} from './distance.ts';
import {MEXICAN_STATES, type MexicanState, RANGES_BY_STATE} from './states.ts';

export type PostcodeLocation = Coordinates & {
  state: MexicanState;
  /** The nearest place that the table names, which may be a neighbouring town. */
  locality: string;
  /** The locality, when it is exact enough to fill in an address's city. */
  city: string | null;
};

const RANGES_DESCENDING = MEXICAN_STATES.flatMap(state =>
  RANGES_BY_STATE[state].map(([from, locality, lat, lng, cityUntil]) => ({
    from,
    cityUntil,
    place: {state, locality, lat, lng},
  })),
).sort((a, b) => Number(b.from) - Number(a.from));

const UNASSIGNED = /^1[7-9]/;

/** Roughly where a postcode lies. Null when it is malformed or in a block that no state has. */
export const locatePostcode = (code: string): PostcodeLocation | null => {
  if (!isPostcode(code) || UNASSIGNED.test(code)) return null;
  const range = RANGES_DESCENDING.find(({from}) => from <= code);
  if (!range) return null;
  const {place, cityUntil} = range;
  return {...place, city: cityUntil !== undefined && code <= cityUntil ? place.locality : null};
};
