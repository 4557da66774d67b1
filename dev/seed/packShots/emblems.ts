import {circle, group, line, path, repeat} from './svg.ts';

const scoredTablet = (ink: string) =>
  repeat(2, half => group(`rotate(${half * 180})`, path('M-6.95-.7a7 7 0 0 1 13.9 0Z', ink)));

/** Each is drawn around the origin, about 10 units in every direction. */
const EMBLEMS = {
  tablet: ink =>
    group('translate(-4.6 4.6) rotate(60)', scoredTablet(ink)) +
    group('translate(5.4 -5.4) rotate(-15) scale(.85)', scoredTablet(ink)),
  capsule: ink =>
    group(
      'rotate(45)',
      line('M-4.5-6a4.5 4.5 0 0 1 9 0V6a4.5 4.5 0 0 1-9 0Z', ink, 2),
      path('M-4.5 0h9V6a4.5 4.5 0 0 1-9 0Z', ink),
    ),
  cross: ink => line('M-7 0H7M0-7V7', ink, 5.5),
  drop: ink => path('M0-11C3-6 7.5-2 7.5 2.8a7.5 7.5 0 0 1-15 0C-7.5-2-3-6 0-11Z', ink),
  leaf: ink =>
    path('M9-9C10 3 4 9-5 7L2-2L-7 5C-9-4-3-10 9-9Z', ink) + line('M-9 9L-5 5', ink, 1.6),
  sun: ink =>
    circle(0, 0, 4.8, ink) +
    repeat(8, ray => group(`rotate(${ray * 45})`, line('M0 8v2.4', ink, 2))),
  moon: ink => path('M0-9.5A9.5 9.5 0 1 0 9.5 1A7 7 0 0 1 0-9.5Z', ink),
  sparkle: ink => path('M0-11Q1.5-1.5 11 0Q1.5 1.5 0 11Q-1.5 1.5-11 0Q-1.5-1.5 0-11Z', ink),
  star: ink =>
    path('M0-11L3.3-4.3L10.5-3.2L5.3 1.9L6.5 9L0 5.7L-6.5 9L-5.3 1.9L-10.5-3.2L-3.3-4.3Z', ink),
  heart: ink => path('M0 9.5C-16-1-7-13 0-5C7-13 16-1 0 9.5Z', ink),
  flower: ink =>
    circle(0, 0, 1.8, ink) +
    repeat(6, petal =>
      group(`rotate(${petal * 60})`, path('M0-2.8C-7-9-2-11 0-11S7-9 0-2.8Z', ink)),
    ),
  honeycomb: ink =>
    repeat(3, cell =>
      group(`rotate(${cell * 120})`, path('M0-11.2L4.5-8.6V-3.4L0-.8L-4.5-3.4V-8.6Z', ink)),
    ),
  bolt: ink => path('M3-11L-8 2H-1L-3 11L8-2H1Z', ink),
} satisfies Record<string, (ink: string) => string>;

export type EmblemName = keyof typeof EMBLEMS;
export const EMBLEM_NAMES = Object.keys(EMBLEMS) as EmblemName[];

export const emblem = (name: EmblemName, radius: number, ink: string): string =>
  group(`scale(${radius / 10})`, EMBLEMS[name](ink));
