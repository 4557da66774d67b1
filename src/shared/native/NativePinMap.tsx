import {type ReactNode, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {type LatLng, Marker, PROVIDER_DEFAULT, PROVIDER_GOOGLE} from 'react-native-maps';
import {useTheme} from '../theme/ThemeProvider';
import type {Coordinates, PinMapProps} from './deviceServices';
import {regionAround} from './mapRegion';

type NativePinMapProps = PinMapProps & {provider?: 'google' | 'system'};

const toLatLng = ({lat, lng}: Coordinates): LatLng => ({latitude: lat, longitude: lng});

export const NativePinMap = ({
  pins,
  focus,
  origin,
  selectedId,
  onSelect,
  style,
  provider = 'google',
}: NativePinMapProps): ReactNode => {
  const {colors, isDark} = useTheme();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = regionAround(focus);
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;

  useEffect(() => {
    if (isReady) map.current?.animateToRegion({latitude, longitude, latitudeDelta, longitudeDelta});
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={map}
      provider={provider === 'google' ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      style={style}>
      {origin && (
        <Marker coordinate={toLatLng(origin)} anchor={{x: 0.5, y: 0.5}} tappable={false}>
          <View
            style={[styles.origin, {backgroundColor: colors.accent, borderColor: colors.onFill}]}
          />
        </Marker>
      )}
      {pins.map(pin => {
        const isSelected = pin.id === selectedId;
        return (
          <Marker
            // Android does not repaint a pin whose colour changes.
            key={`${pin.id}:${isSelected}`}
            coordinate={toLatLng(pin)}
            title={pin.title}
            pinColor={isSelected ? colors.offerFill : colors.clubFill}
            zIndex={isSelected ? 2 : 1}
            onPress={() => onSelect(pin.id)}
          />
        );
      })}
    </MapView>
  );
};

const styles = StyleSheet.create({
  origin: {width: 20, height: 20, borderRadius: 10, borderWidth: 3},
});
