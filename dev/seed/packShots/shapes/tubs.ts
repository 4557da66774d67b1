import {NIGHT, SILVER, WHITE} from '../inks.ts';
import {glint, groundShadow, solid} from '../lighting.ts';
import {element, group, path, slab} from '../svg.ts';
import type {Shape} from './shape.ts';

const BULGE = 13;

/** The outline of a cylinder's wall, seen from a little above. */
const wall = (width: number, top: number, bottom: number) => {
  const arc = `a${width / 2} ${BULGE} 0 0`;
  return `M${-width / 2} ${top}${arc} 0 ${width} 0V${bottom}${arc} 1 ${-width} 0Z`;
};

const lid = (width: number, top: number, bottom: number, side: string, face: string) =>
  solid('round', wall(width, top, bottom), side) +
  element('ellipse', {cy: top, rx: width / 2, ry: BULGE, fill: face}) +
  element('ellipse', {
    cy: top,
    rx: width / 2 - 12,
    ry: BULGE - 4,
    fill: WHITE,
    'fill-opacity': 0.22,
  });

export const jar: Shape = ({inks, print}) => [
  group(
    'translate(0 -28)',
    groundShadow(226, -6, 19),
    solid(
      'round',
      'M-122-200H122V-44C122-8 80 0 0 0S-122-8-122-44Z',
      WHITE,
      print(-178, {width: 244, height: 178, margin: 26, headroom: 12, footroom: 12}),
      path(wall(244, -200, -178), inks.soft),
      path(wall(244, -200, -186), NIGHT, 0.2),
    ),
    lid(254, -242, -190, inks.main, inks.light),
    glint('M-92-224v32', 7),
  ),
];

export const can: Shape = ({inks, print}) => [
  groundShadow(214, -12, 20),
  solid('round', wall(222, -30, -19), SILVER),
  solid(
    'round',
    wall(216, -274, -26),
    WHITE,
    print(-264, {width: 216, height: 251, margin: 20, headroom: 14, footroom: 6}),
    path(slab(216, -274, -264), SILVER),
  ),
  solid('round', wall(220, -274, -261), SILVER),
  lid(228, -294, -268, inks.deep, inks.light),
];
