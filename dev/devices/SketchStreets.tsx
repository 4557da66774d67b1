import type {ReactNode} from 'react';
import type {Viewport} from './mapViewport';

const TILE = 400;
const STREETS = [22, 47, 70, 96, 121, 148, 171, 197, 224, 248, 275, 299, 326, 350, 376, 399];
const GRID = STREETS.map((at, index) =>
  index % 3 === 0
    ? `M${at} 0l9 200l-9 200M0 ${at}l200 -8l200 8`
    : `M${at} 0l9 200l-6 134M70 ${at - 3}l130 -5l200 8`,
).join('');
const AVENUES =
  'M118 0C88 130 148 270 118 400M0 186C130 220 270 152 400 186M0 340L80 400M80 0C200 90 280 250 400 340';

/** Invented streets that move and scale with the map. Only the pins' places are real. */
export const SketchStreets = ({centre, scale}: Viewport): ReactNode => {
  const stretch = 2 ** (Math.log2(scale) % 1) * 0.8;
  const shift = (at: number): number => -((at * scale) % (TILE * stretch));
  return (
    <>
      <pattern
        id="sketch-streets"
        width={TILE}
        height={TILE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${shift(centre.x)} ${shift(centre.y)}) scale(${stretch})`}>
        <path d={GRID} style={styles.street} />
        <path
          d="M180 46l72 -2l3 72l-72 2zM28 226l72 -3l-3 72l-72 3zM256 272l46 2l-2 46l-46 -2z"
          style={styles.park}
        />
        <path d="M200 80q8 -20 24 -12t10 22t-22 8t-12 -18z" style={styles.water} />
        <path d={AVENUES} style={styles.avenueEdge} />
        <path d={AVENUES} style={styles.avenue} />
      </pattern>
      <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#sketch-streets)" />
    </>
  );
};

const styles = {
  street: {fill: 'none', stroke: 'light-dark(#fff, #33314f)', strokeWidth: 2.5},
  park: {fill: 'light-dark(#cfe9cf, #21403a)'},
  water: {fill: 'light-dark(#b4d9f5, #1d3a5f)'},
  avenueEdge: {fill: 'none', stroke: 'light-dark(#d9d6e6, #1a1930)', strokeWidth: 9},
  avenue: {fill: 'none', stroke: 'light-dark(#fffaf0, #4a476e)', strokeWidth: 6.5},
};
