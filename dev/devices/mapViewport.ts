import type {Coordinates} from '../../src/shared/native/deviceServices';

export type Point = {x: number; y: number};
export type Size = {width: number; height: number};
/** `scale` is the width of the whole world in pixels. */
export type Viewport = {centre: Point; scale: number};

const MEXICO: Coordinates[] = [
  {lat: 32, lng: -116},
  {lat: 15, lng: -87},
];
const MIN_SCALE = 2 ** 10;
const MAX_SCALE = 2 ** 25;
const STREET_SCALE = 2 ** 22.5;
const MARGIN = 44;
const PIN_HEIGHT = 32;

/** Web Mercator, with the world as a unit square. */
const project = ({lat, lng}: Coordinates): Point => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
});

/** The viewport of `size` that shows a whole pin at each of `positions`. */
export const fitViewport = (positions: readonly Coordinates[], size: Size): Viewport => {
  const points = (positions.length > 0 ? positions : MEXICO).map(project);
  const fitAxis = (axis: keyof Point, pixels: number) => {
    const values = points.map(point => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {centre: (min + max) / 2, scale: Math.max(pixels - 2 * MARGIN, MARGIN) / (max - min)};
  };
  const [horizontal, vertical] = [fitAxis('x', size.width), fitAxis('y', size.height)];
  const scale = Math.min(horizontal.scale, vertical.scale, STREET_SCALE);
  return pan(
    {centre: {x: horizontal.centre, y: vertical.centre}, scale},
    {x: 0, y: PIN_HEIGHT / 2},
  );
};

/** Pixels from the middle of the map. */
export const toScreen = (place: Coordinates, {centre, scale}: Viewport): Point => {
  const {x, y} = project(place);
  return {x: (x - centre.x) * scale, y: (y - centre.y) * scale};
};

export const pan = ({centre, scale}: Viewport, by: Point): Viewport => ({
  centre: {x: centre.x - by.x / scale, y: centre.y - by.y / scale},
  scale,
});

export const zoom = ({centre, scale}: Viewport, factor: number): Viewport => ({
  centre,
  scale: Math.min(Math.max(scale * factor, MIN_SCALE), MAX_SCALE),
});
