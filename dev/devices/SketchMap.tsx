import {type CSSProperties, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import type {Coordinates, PinMapProps} from '../../src/shared/native/deviceServices';
import {fitViewport, pan, toScreen, type Viewport, zoom} from './mapViewport';
import {SketchCountry} from './SketchCountry';
import {SketchStreets} from './SketchStreets';

const PIN = 'M0 0C-4 -8 -12 -13 -12 -21a12 12 0 1 1 24 0C12 -13 4 -8 0 0z';
/** Below this `Viewport.scale`, a phone's map spans more than about 80 km. */
const MIN_CITY_SCALE = 2 ** 17.5;

export const SketchMap = ({
  pins,
  focus,
  origin,
  selectedId,
  onSelect,
  style,
}: PinMapProps): ReactNode => {
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [moved, setMoved] = useState<{from: string; viewport: Viewport}>();
  const from = JSON.stringify(focus);
  const viewport = moved?.from === from ? moved.viewport : fitViewport(focus, {width, height});
  const move = (next: Viewport): void => setMoved({from, viewport: next});
  const at = (place: Coordinates): string => {
    const {x, y} = toScreen(place, viewport);
    return `translate(${x} ${y})`;
  };
  const selectedLast = [...pins].sort(
    (a, b) => Number(a.id === selectedId) - Number(b.id === selectedId),
  );

  return (
    <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
      <svg
        data-testid="map"
        aria-hidden
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        style={styles.map}
        onPointerMove={({buttons, movementX: x, movementY: y}) => {
          if (buttons === 1) move(pan(viewport, {x, y}));
        }}
        onWheel={({deltaY}) => move(zoom(viewport, 2 ** (-deltaY / 400)))}
        onDoubleClick={() => move(zoom(viewport, 1.8))}>
        {viewport.scale < MIN_CITY_SCALE ? (
          <SketchCountry {...viewport} />
        ) : (
          <SketchStreets {...viewport} />
        )}
        {origin && (
          <g data-testid="map-origin" transform={at(origin)} fill="#238eeb">
            <circle r={18} opacity={0.2} />
            <circle r={7} stroke="#fff" strokeWidth={2.5} />
          </g>
        )}
        {selectedLast.map(pin => {
          const isSelected = pin.id === selectedId;
          return (
            <g
              key={pin.id}
              data-testid="map-pin"
              data-selected={isSelected}
              transform={`${at(pin)} scale(${isSelected ? 1.3 : 1})`}
              cursor="pointer"
              onClick={() => onSelect(pin.id)}>
              <title>{pin.title}</title>
              <path
                d={PIN}
                fill={isSelected ? '#b0179f' : '#7a3fd8'}
                stroke="#fff"
                strokeWidth={1.5}
              />
              <path d="M-5 -21h10M0 -26v10" stroke="#fff" strokeWidth={3} strokeLinecap="round" />
            </g>
          );
        })}
      </svg>
    </View>
  );
};

const styles = {
  map: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    colorScheme: 'light dark',
    background: 'light-dark(#eceaf4, #23213b)',
    cursor: 'grab',
    touchAction: 'none',
    userSelect: 'none',
  },
} satisfies Record<string, CSSProperties>;
