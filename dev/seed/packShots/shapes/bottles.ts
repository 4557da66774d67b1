import {AMBER_GLASS, SILVER, WHITE} from '../inks.ts';
import {glint, groundShadow, solid} from '../lighting.ts';
import {pillKindOf} from '../pack.ts';
import {loosePills} from '../pills.ts';
import {slab} from '../svg.ts';
import {flipCap, ribbedCap} from './caps.ts';
import type {Shape} from './shape.ts';

/** The outline of a bottle that widens from its neck at `top` to its full width at `shoulder`. */
const shouldered = (neck: number, width: number, top: number, shoulder: number) => {
  const [inner, outer] = [neck / 2, width / 2];
  const bend = top + (shoulder - top) * 0.42;
  return (
    `M${-inner} ${top}H${inner}C${inner} ${bend + 6} ${outer} ${bend - 6} ${outer} ${shoulder}` +
    `V-18q0 18-18 18H${18 - outer}q-18 0-18-18V${shoulder}` +
    `C${-outer} ${bend - 6} ${-inner} ${bend + 6} ${-inner} ${top}Z`
  );
};

export const pillBottle: Shape = ({pack, inks, print}) => [
  groundShadow(184),
  solid('round', slab(116, -270, -244), inks.deep),
  solid(
    'round',
    slab(184, -252, 0, 44, 24),
    inks.main,
    print(-206, {width: 184, height: 180, margin: 16}),
  ),
  glint('M-70-218q4-18 22-22'),
  ribbedCap(136, -310, -262, WHITE),
  loosePills(pillKindOf(pack), inks.main, 108, 8),
];

export const syrupBottle: Shape = ({print}) => [
  groundShadow(156),
  solid(
    'round',
    shouldered(58, 156, -280, -208),
    AMBER_GLASS,
    print(-198, {width: 156, height: 176, margin: 13}),
  ),
  glint('M-60-214q4-17 24-27'),
  ribbedCap(76, -320, -276, WHITE),
];

export const dropper: Shape = ({pack, inks, print}) => {
  const isHerbal = pack.style === 'botanical';
  return [
    groundShadow(140),
    solid(
      'round',
      'M-15-250C-15-272-20-282-20-300a20 20 0 0 1 40 0C20-282 15-272 15-250Z',
      isHerbal ? '#45405F' : WHITE,
    ),
    solid('round', slab(48, -214, -194), isHerbal ? AMBER_GLASS : inks.deep),
    solid(
      'round',
      slab(140, -202, 0, 38, 16),
      isHerbal ? AMBER_GLASS : inks.light,
      print(-168, {width: 140, height: 152, margin: 12}),
    ),
    glint('M-54-177q4-12 18-15', 4),
    solid('round', slab(64, -254, -208, 6, 2), isHerbal ? '#D9B56A' : SILVER),
    glint('M-18-246V-216', 6),
  ];
};

export const flipTopBottle: Shape = ({inks, print}) => [
  groundShadow(136),
  flipCap(slab(80, -320, -270, 12, 0), -302, inks.deep),
  solid(
    'round',
    'M-42-276H42C72-274 80-238 80-186C80-120 72-70 68-22Q66 0 46 0H-46Q-66 0-68-22C-72-70-80-120-80-186C-80-238-72-274-42-276Z',
    WHITE,
    print(-276, {width: 160, height: 276, margin: 17, headroom: 14}),
  ),
];
