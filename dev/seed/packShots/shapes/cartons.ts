import {NIGHT, WHITE} from '../inks.ts';
import {letter} from '../lettering.ts';
import {groundShadow, solid} from '../lighting.ts';
import {pillKindOf} from '../pack.ts';
import {loosePills} from '../pills.ts';
import {group, line, slab} from '../svg.ts';
import type {Shape, Subject} from './shape.ts';

const FRONT_SLOPE = 0.05;
const SIDE_SLOPE = -0.5;

/** A folding carton turned a little, so that its front, right side and lid show. */
const carton = ({pack, inks, print}: Subject, width: number, height: number, depth: number) => {
  const corner = width / 2;
  const cornerTop = corner * FRONT_SLOPE - height;
  const across = `${width} ${width * FRONT_SLOPE}`;
  const back = `${depth} ${depth * SIDE_SLOPE}`;
  const lidStart = `M${-corner} ${-corner * FRONT_SLOPE - height}`;
  return group(
    `translate(${-depth / 2})`,
    group(`translate(${depth / 2 - 4})`, groundShadow(width + depth - 30, -3, 24)),
    solid('flat', `${lidStart}l${across}l${back}l${-width} ${-width * FRONT_SLOPE}Z`, inks.pale),
    group(
      `translate(${corner} ${cornerTop}) matrix(1 ${SIDE_SLOPE} 0 1 0 0) translate(${depth / 2})`,
      solid('flat', slab(depth, 0, height), inks.deep),
      group(
        `translate(0 ${height / 2}) scale(.8 1) rotate(-90)`,
        letter(pack.title, {y: 0, width: height - 44, size: 21, fill: inks.soft}),
      ),
    ),
    group(
      `matrix(1 ${FRONT_SLOPE} 0 1 0 0)`,
      solid(
        'flat',
        slab(width, -height, 0, 1.5),
        WHITE,
        print(-height, {width, height, margin: 18}),
      ),
    ),
    line(`${lidStart}m1 0l${across}v${height - 2}`, WHITE, 1.2, 0.55),
    line(`${lidStart}m14 -4l${width - 14} ${(width - 14) * FRONT_SLOPE}`, NIGHT, 0.8, 0.1),
  );
};

export const wideBox: Shape = subject => [
  group('translate(0 -58)', carton(subject, 272, 182, 48)),
  loosePills(pillKindOf(subject.pack), subject.inks.main, 124, -30),
];

export const tallBox: Shape = subject => [group('translate(0 -12)', carton(subject, 186, 268, 54))];
