import {NIGHT, SILVER, WHITE} from '../inks.ts';
import {glint, groundShadow, solid} from '../lighting.ts';
import {circle, line, path, repeat, slab} from '../svg.ts';
import {flipCap} from './caps.ts';
import type {Shape} from './shape.ts';

export const tube: Shape = ({inks, print}) => [
  groundShadow(108),
  flipCap(slab(98, -54, 0, 3, 12), -17, inks.deep),
  solid(
    'round',
    'M-84-318H84V-298C80-220 64-130 52-62Q50-52 40-52H-40Q-50-52-52-62C-64-130-80-220-84-298Z',
    WHITE,
    print(-318, {width: 168, height: 266, margin: 24, headroom: 14}),
    path(slab(168, -318, -299), inks.soft),
    repeat(33, crimp => line(`M${crimp * 5 - 80}-316v15`, NIGHT, 1.2, 0.14)),
  ),
];

export const pump: Shape = ({inks, print}) => [
  groundShadow(148),
  solid('round', slab(16, -300, -264), SILVER),
  solid('flat', 'M14-320q10 0 10 10v14H-22v-8H-50l-8 7l-8-7l9-11q5-5 13-5Z', inks.deep),
  glint('M-46-314H10', 2.5),
  solid('round', slab(58, -274, -240, 7, 0), inks.deep),
  solid(
    'round',
    slab(150, -244, 0, 40, 18),
    WHITE,
    print(-244, {width: 150, height: 244, margin: 14, headroom: 12}),
  ),
];

export const spray: Shape = ({inks, print}) => [
  groundShadow(126),
  solid('round', slab(36, -304, -270, 7, 0), inks.main),
  circle(-3, -290, 5, WHITE),
  circle(-3, -290, 1.8, NIGHT),
  solid('round', slab(54, -274, -260, 4, 0), SILVER),
  solid('round', 'M-58-238Q-52-264-22-264H22Q52-264 58-238Z', SILVER),
  solid('round', slab(118, -320, -238, 30, 0), `${inks.soft}66`),
  glint('M-44-256V-288q0-18 16-21', 4),
  solid('round', slab(124, -10, 0, 0, 6), SILVER),
  solid('round', slab(128, -240, -6, 6), WHITE, print(-240, {width: 128, height: 234, margin: 11})),
];
