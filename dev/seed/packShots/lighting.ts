import {NIGHT, WHITE} from './inks.ts';
import {clipped, element, line, path} from './svg.ts';

type Stop = [offset: number, colour: string, opacity: number];

const stops = (...list: Stop[]) =>
  list.map(([offset, colour, opacity]) =>
    element('stop', {offset, 'stop-color': colour, 'stop-opacity': opacity}),
  );

/** One soft light from the upper left, as gradients laid over flat colour. */
export const LIGHTING = element(
  'defs',
  {},
  element(
    'linearGradient',
    {id: 'round'},
    ...stops(
      [0, NIGHT, 0.17],
      [0.08, NIGHT, 0.02],
      [0.09, WHITE, 0.04],
      [0.17, WHITE, 0.24],
      [0.34, WHITE, 0],
      [0.6, NIGHT, 0],
      [0.93, NIGHT, 0.19],
      [1, NIGHT, 0.13],
    ),
  ),
  element(
    'linearGradient',
    {id: 'flat', x2: 1, y2: 1},
    ...stops([0, WHITE, 0.14], [0.45, WHITE, 0], [0.5, NIGHT, 0], [1, NIGHT, 0.08]),
  ),
  element(
    'radialGradient',
    {id: 'puffed', cx: 0.45, cy: 0.42, r: 0.72},
    ...stops([0, WHITE, 0.12], [0.55, WHITE, 0], [0.56, NIGHT, 0], [1, NIGHT, 0.24]),
  ),
  element(
    'radialGradient',
    {id: 'shadow'},
    ...stops(
      [0, '#0C0A24', 0.42],
      [0.55, '#0C0A24', 0.22],
      [0.8, '#0C0A24', 0.06],
      [1, '#0C0A24', 0],
    ),
  ),
);

type Surface = 'round' | 'flat' | 'puffed';

/** A lit part of a pack. Its faint edge keeps a white one distinct on a pale backdrop. */
export const solid = (
  surface: Surface,
  outline: string,
  fill: string,
  ...print: string[]
): string =>
  path(outline, fill) +
  (print.length > 0 ? clipped(outline, ...print) : '') +
  path(outline, `url(#${surface})`) +
  line(outline, NIGHT, 0.8, 0.13);

export const groundShadow = (width: number, cy = 0, ry = 13): string =>
  element('ellipse', {cx: 4, cy, rx: width * 0.55 + 20, ry, fill: 'url(#shadow)'});

export const glint = (d: string, width = 5): string => line(d, WHITE, width, 0.45);
