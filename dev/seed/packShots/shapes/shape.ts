import type {Inks} from '../inks.ts';
import type {Face, Pack} from '../pack.ts';

export type Subject = {
  pack: Pack;
  inks: Inks;
  /** The artwork of the side in view, for a face whose top edge is at `top`. */
  print: (top: number, face: Face) => string;
};

/** Draws a pack standing on the origin, at most 320 units high and 330 wide. Up is negative. */
export type Shape = (subject: Subject) => string[];
