import type {Region} from 'react-native-maps';
import type {Coordinates} from './deviceServices';

const MEXICO: Coordinates[] = [
  {lat: 30, lng: -112},
  {lat: 17, lng: -91},
];
/** About two kilometres, so that a single point shows its neighbourhood. */
const MIN_DEGREES = 0.02;
const ROOM_FOR_PINS = 1.6;

const span = (degrees: number[]): [middle: number, delta: number] => {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  return [(low + high) / 2, Math.max((high - low) * ROOM_FOR_PINS, MIN_DEGREES)];
};

/** With no points, the whole country. */
export const regionAround = (points: readonly Coordinates[]): Region => {
  const framed = points.length > 0 ? points : MEXICO;
  const [latitude, latitudeDelta] = span(framed.map(point => point.lat));
  const [longitude, longitudeDelta] = span(framed.map(point => point.lng));
  return {latitude, longitude, latitudeDelta, longitudeDelta};
};
