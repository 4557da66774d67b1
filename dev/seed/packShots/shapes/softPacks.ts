import {NIGHT, WHITE} from '../inks.ts';
import {glint, groundShadow, solid} from '../lighting.ts';
import {group, line, path, repeat, slab} from '../svg.ts';
import type {Shape} from './shape.ts';

const mirrored = (drawing: string) => drawing + group('scale(-1 1)', drawing);

export const softPack: Shape = ({inks, print}) => [
  group(
    'translate(0 -14)',
    groundShadow(262, -2, 16),
    solid(
      'flat',
      'M-112-226L-96-280q2-8 12-8H84q10 0 12 8L112-226ZM-30-274a9 9 0 0 0 0 18H30a9 9 0 0 0 0-18Z',
      inks.deep,
    ),
    solid(
      'puffed',
      'M-106-240Q0-250 106-240Q134-238 137-208Q146-120 137-32Q134-3 106-2Q0 4-106-2Q-134-3-137-32Q-146-120-137-208Q-134-238-106-240Z',
      WHITE,
      print(-246, {width: 290, height: 248, margin: 34, headroom: 8, footroom: 8}),
      mirrored(line('M128-230q-12 8-20 22M134-212q-8 4-13 12M128-12q-8-5-13-14', NIGHT, 2, 0.12)),
    ),
    glint('M-124-186q-5 30-5 62', 4),
  ),
];

export const pouch: Shape = ({inks, print}) => [
  groundShadow(196, -6, 15),
  solid(
    'puffed',
    'M-104-312H104q8 0 8 8v14l-6 3l6 3C114-200 108-90 98-14Q0 6-98-14C-108-90-114-200-112-284l6-3l-6-3v-14q0-8 8-8Z',
    WHITE,
    print(-276, {width: 228, height: 274, margin: 26, footroom: 14}),
    path(slab(228, -312, -274), inks.main),
    repeat(3, seam => line(`M-112 ${seam * 4 - 306}H112`, WHITE, 1, 0.25)),
    line('M-112-276H112', inks.deep, 4),
    mirrored(line('M104-272C105-190 100-90 91-14M96-18q-18-8-26-26', NIGHT, 1.2, 0.1)),
  ),
];

export const wipesPack: Shape = ({inks, print}) => [
  group(
    'translate(0 -62)',
    groundShadow(264, -2, 15),
    mirrored(
      solid(
        'flat',
        'M130-170L162-180V-8L130-18Z',
        inks.light,
        repeat(5, crimp => line(`M${crimp * 4 + 143}-180V0`, NIGHT, 1.2, 0.14)),
      ),
    ),
    solid(
      'puffed',
      'M-104-188H104Q132-188 138-168Q144-94 138-20Q132 0 104 0H-104Q-132 0-138-20Q-144-94-138-168Q-132-188-104-188Z',
      WHITE,
      print(-188, {width: 284, height: 188, margin: 28, headroom: 4}),
    ),
    solid('round', slab(132, -200, -186, 9, 3), inks.pale),
  ),
];
