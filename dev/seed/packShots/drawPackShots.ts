import sharp from 'sharp';
import {backLabel} from './backLabel.ts';
import {frontLabel} from './frontLabel.ts';
import {inksOf} from './inks.ts';
import {LIGHTING} from './lighting.ts';
import {type Pack, pillKindOf} from './pack.ts';
import {blister} from './shapes/blister.ts';
import {dropper, flipTopBottle, pillBottle, syrupBottle} from './shapes/bottles.ts';
import {tallBox, wideBox} from './shapes/cartons.ts';
import {pump, spray, tube} from './shapes/dispensers.ts';
import type {Shape} from './shapes/shape.ts';
import {pouch, softPack, wipesPack} from './shapes/softPacks.ts';
import {can, jar} from './shapes/tubs.ts';
import {clipped, element, group, slab} from './svg.ts';

const SIDE_PIXELS = 640;
const VIEW_BOX = '-200 -358 400 400';

/** The first pattern that a presentation matches gives its shape. */
const SHAPES: [RegExp, Shape][] = [
  [/^Caja .* (tabletas|cápsulas|pastillas|plumas|sobres|barras?)$/, wideBox],
  [/^Caja/, tallBox],
  [/^Blíster/, blister],
  [/^Frasco con/, pillBottle],
  [/^Frasco de/, syrupBottle],
  [/^Botella/, flipTopBottle],
  [/^Gotero/, dropper],
  [/^Tubo/, tube],
  [/^Dosificador/, pump],
  [/^Atomizador/, spray],
  [/^Tarro/, jar],
  [/^Lata/, can],
  [/^Paquete .* toallitas$/, wipesPack],
  [/^Paquete/, softPack],
  [/^Bolsa/, pouch],
];

const SOLD_IN_A_CARTON = [tube, dropper, pump, syrupBottle];

const shapeOf = ({presentation}: Pack) => {
  const match = SHAPES.find(([pattern]) => pattern.test(presentation));
  if (!match) throw new Error(`No pack shape fits "${presentation}"`);
  return match[1];
};

const draw = (shape: Shape, pack: Pack, label = frontLabel) =>
  shape({
    pack,
    inks: inksOf(pack.colour),
    print: (top, face) =>
      group(`translate(0 ${top})`, clipped(slab(face.width, 0, face.height), label(pack, face))),
  }).join('');

const furtherViews = (shape: Shape, pack: Pack) => {
  const back = draw(shape, pack, backLabel);
  if (shape === wideBox && pillKindOf(pack)) return [draw(blister, pack), back];
  if (!SOLD_IN_A_CARTON.includes(shape)) return [back];
  const besideItsCarton =
    group('translate(-58 -22) scale(.9)', draw(tallBox, pack)) +
    group('translate(98 -10) scale(.8)', draw(shape, pack));
  return [besideItsCarton, back];
};

const rasterise = (view: string) => {
  const canvas = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: VIEW_BOX,
    width: SIDE_PIXELS,
    height: SIDE_PIXELS,
  };
  const svg = element('svg', canvas, LIGHTING, view);
  // The server encodes each picture again, so compressing it well here would be wasted time.
  return sharp(Buffer.from(svg)).png({compressionLevel: 1}).toBuffer();
};

/** Square PNGs on a transparent ground: the pack's front, then more views for a gallery. */
export const drawPackShots = (pack: Pack, withGallery: boolean): Promise<Buffer[]> => {
  const shape = shapeOf(pack);
  const views = [draw(shape, pack), ...(withGallery ? furtherViews(shape, pack) : [])];
  return Promise.all(views.map(rasterise));
};
