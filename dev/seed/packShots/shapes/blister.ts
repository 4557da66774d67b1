import {NIGHT, SILVER, WHITE} from '../inks.ts';
import {letter} from '../lettering.ts';
import {groundShadow, solid} from '../lighting.ts';
import {pillKindOf} from '../pack.ts';
import {pill} from '../pills.ts';
import {group, line, path, repeat, slab} from '../svg.ts';
import type {Shape} from './shape.ts';

export const blister: Shape = ({pack, inks}) => {
  const kind = pillKindOf(pack) ?? 'tablet';
  const reach = kind === 'tablet' ? 0 : 9;
  const pocket = `M-22 ${-reach}a22 22 0 0 1 44 0V${reach}a22 22 0 0 1-44 0Z`;
  return [
    groundShadow(250, -26, 15),
    group(
      'translate(0 -158) rotate(-7)',
      solid(
        'flat',
        slab(296, -110, 110, 20),
        SILVER,
        repeat(64, hatch => line(`M${hatch * 8 - 364} 110l220-220`, WHITE, 1, 0.35)),
        path(slab(296, -110, -38), inks.main),
        path(slab(296, -38, -34), inks.light),
      ),
      letter(pack.title, {y: pack.detail ? -85 : -74, width: 250, size: 32, fill: WHITE}),
      letter(pack.detail ?? '', {y: -55, width: 250, size: 18, fill: WHITE, weight: 'medium'}),
      repeat(10, place =>
        group(
          `translate(${((place % 5) - 2) * 55} ${place < 5 ? 4 : 70})`,
          group('translate(2 3)', path(pocket, NIGHT, 0.16)),
          solid('puffed', pocket, '#EEF0F7'),
          pill(kind, inks.main),
        ),
      ),
    ),
  ];
};
