import {CENTRE} from './ranges/centre.ts';
import {JALISCO} from './ranges/jalisco.ts';
import {MEXICO_CITY} from './ranges/mexicoCity.ts';
import {NORTH} from './ranges/north.ts';
import {PUEBLA} from './ranges/puebla.ts';
import {QUERETARO} from './ranges/queretaro.ts';
import {SOUTH} from './ranges/south.ts';
import {STATE_OF_MEXICO} from './ranges/stateOfMexico.ts';

export const RANGES_BY_STATE = {
  ...MEXICO_CITY,
  ...STATE_OF_MEXICO,
  ...JALISCO,
  ...PUEBLA,
  ...QUERETARO,
  ...NORTH,
  ...CENTRE,
  ...SOUTH,
};

export type MexicanState = keyof typeof RANGES_BY_STATE;

export const MEXICAN_STATES = (Object.keys(RANGES_BY_STATE) as MexicanState[]).sort();
