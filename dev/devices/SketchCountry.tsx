import type {ReactNode} from 'react';
import {toScreen, type Viewport} from './mapViewport';

// Approximate polylines, as whitespace-separated "longitude,latitude" pairs.
const LAND = `
  -122,37 -120.6,34.6 -118.4,33.8 -117.1,32.5 -116.7,31.8 -115.7,29.8 -114.1,28.5 -114.2,27.9
  -115,27.8 -113.6,26.7 -112.3,26.1 -112.2,24.8 -110.3,23.5 -110,22.9 -109.4,23.2 -109.8,24
  -110.6,24.4 -111.6,26.7 -112.9,28.4 -114.7,30.2 -114.8,31.7 -113.1,31.2 -112.2,29 -110.6,27.8
  -109.3,26.4 -109.4,25.7 -108.3,25.1 -106.4,23.2 -105.7,22.4 -105.3,21.5 -105.5,20.8
  -105.3,20.6 -105.7,20.4 -105,19.4 -104.3,19 -103.5,18.3 -102.2,17.9 -99.9,16.8 -97.1,15.8
  -96.3,15.7 -95.1,16.2 -94.2,16.1 -92.2,14.5 -90.8,13.9 -87.8,13.1 -85.7,11 -83.7,11 -83.2,15
  -85,16 -88.9,15.8 -88.3,16.9 -88.3,18.5 -87.8,18.3 -87.4,20.2 -86.8,21.1 -87.1,21.6
  -89.7,21.3 -90.4,20.9 -90.7,19.3 -91.5,18.7 -92.7,18.6 -94.4,18.2 -95.8,18.8 -96.4,19.9
  -97.3,21 -97.8,22.3 -97.7,24.3 -97.1,26 -97.4,27.4 -94.7,29.4 -90.2,29.1 -89,30.3 -84,30
  -81,25.2 -80,26.5 -81.4,31 -76,37`;
const BORDERS = [
  `-117.1,32.5 -114.7,32.7 -111.1,31.3 -108.2,31.3 -108.2,31.8 -106.5,31.8 -104.4,29.6 -103.2,29
   -102.4,29.8 -101.4,29.8 -99.5,27.5 -99.1,26.4 -97.1,26`,
  '-92.2,14.5 -91.7,16.1 -90.4,16.1 -91.4,17.2 -91,17.8 -89.2,17.8 -88.3,18.5',
];
const HIGHWAYS = [
  '-117,32.5 -111,30.6 -111,29.1 -107.4,24.8 -104.9,21.5 -103.35,20.67 -101.2,19.7 -99.13,19.43',
  '-99.9,16.9 -99.2,18.9 -99.13,19.43 -100.39,20.59 -101,22.2 -101,25.4 -100.3,25.7 -99.5,27.5',
  '-105.2,20.6 -103.35,20.67 -101.7,21.1 -100.39,20.59',
  '-101.7,21.1 -102.6,22.8 -103.4,25.5 -106.1,28.6 -106.5,31.7',
  '-99.13,19.43 -98.2,19.04 -97.4,18.5 -96.7,17.1',
  '-98.2,19.04 -96.9,18.9 -94.5,18 -92.9,18 -90.4,19.4 -89.6,21 -86.9,21.1',
];
const CITIES = [
  {name: 'Tijuana', lat: 32.51, lng: -117.04},
  {name: 'Monterrey', lat: 25.69, lng: -100.32},
  {name: 'Guadalajara', lat: 20.67, lng: -103.35},
  {name: 'CDMX', lat: 19.43, lng: -99.13},
  {name: 'Mérida', lat: 20.97, lng: -89.62},
];

const projectPolyline = (polyline: string, viewport: Viewport): string =>
  Array.from(polyline.matchAll(/(\S+),(\S+)/g), ([, lng, lat]) => {
    const {x, y} = toScreen({lat: Number(lat), lng: Number(lng)}, viewport);
    return `${x},${y}`;
  }).join(' ');

/** Mexico's coast, borders and main highways, for viewports wider than a city. */
export const SketchCountry = (viewport: Viewport): ReactNode => (
  <>
    <rect x="-50%" y="-50%" width="100%" height="100%" style={styles.sea} />
    <polygon points={projectPolyline(LAND, viewport)} style={styles.land} />
    {BORDERS.map(border => (
      <polyline key={border} points={projectPolyline(border, viewport)} style={styles.border} />
    ))}
    {HIGHWAYS.map(highway => (
      <polyline key={highway} points={projectPolyline(highway, viewport)} style={styles.highway} />
    ))}
    {CITIES.map(city => (
      <text key={city.name} {...toScreen(city, viewport)} dy={16} style={styles.city}>
        {city.name}
      </text>
    ))}
  </>
);

const styles = {
  sea: {fill: 'light-dark(#b4d9f5, #1d3a5f)'},
  land: {fill: 'light-dark(#eceaf4, #23213b)'},
  border: {fill: 'none', stroke: '#8684a8', strokeDasharray: '4 3'},
  highway: {fill: 'none', stroke: 'light-dark(#fff, #4a476e)', strokeWidth: 2.5},
  city: {fill: 'light-dark(#646289, #b4b2d4)', font: '11px Figtree-SemiBold', textAnchor: 'middle'},
} as const;
