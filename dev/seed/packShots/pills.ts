import {NIGHT, WHITE} from './inks.ts';
import {glint, groundShadow, solid} from './lighting.ts';
import type {PillKind} from './pack.ts';
import {group, line, path, slab} from './svg.ts';

const TABLET = 'M-17 0a17 17 0 1 0 34 0a17 17 0 1 0-34 0';
const CAPSULE = 'M-11-15a11 11 0 0 1 22 0V15a11 11 0 0 1-22 0Z';

export const pill = (kind: PillKind, colour: string): string =>
  kind === 'tablet'
    ? solid('puffed', TABLET, WHITE) + line('M-9 9L9-9', NIGHT, 1.8, 0.2)
    : solid('round', CAPSULE, WHITE, path(slab(22, -26, 0), colour)) + glint('M-5-16V-6', 2.5);

/** Two pills on the ground beside their pack. */
export const loosePills = (kind: PillKind | null, colour: string, x: number, y: number): string => {
  if (!kind) return '';
  const poses =
    kind === 'tablet'
      ? ['translate(14 -17)', 'translate(-15 -6) scale(1.1 .6)', 'translate(-15 -11) scale(1.1 .6)']
      : ['translate(14 -21) rotate(48)', 'translate(-10 -10) rotate(94)'];
  return group(
    `translate(${x} ${y})`,
    groundShadow(52, 0, 7),
    ...poses.map(pose => group(pose, pill(kind, colour))),
  );
};
