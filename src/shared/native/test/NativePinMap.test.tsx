import {act, render, screen} from '@testing-library/react-native';
import MapView from 'react-native-maps';
import {regionAround} from '../mapRegion';
import {NativePinMap} from '../NativePinMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react').Component {
    animateToRegion = jest.fn();
    render = () => this.props.children;
  },
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const roma = {id: 'roma', title: 'Roma', lat: 19.41, lng: -99.16};
const puebla = {id: 'puebla', title: 'Puebla', lat: 19.04, lng: -98.2};
const map = props => <NativePinMap pins={[roma, puebla]} focus={[roma]} origin={null} {...props} />;

test('a region holds its points, and one point or none still gives a usable view', () => {
  const both = regionAround([roma, puebla]);
  expect(both.latitude + both.latitudeDelta / 2).toBeGreaterThan(roma.lat);
  expect(both.longitude + both.longitudeDelta / 2).toBeGreaterThan(puebla.lng);
  expect(regionAround([roma])).toMatchObject({latitude: roma.lat, latitudeDelta: 0.02});
  expect(regionAround([]).longitudeDelta).toBeGreaterThan(30);
});

test("a pin on Google's map selects its branch", () => {
  const onSelect = jest.fn();
  render(map({onSelect}));
  screen.UNSAFE_getByProps({title: 'Puebla'}).props.onPress();
  expect(onSelect).toHaveBeenCalledWith('puebla');
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
});

test('the map moves when it is ready and when the focus changes, not on every render', () => {
  render(map());
  const {instance, props} = screen.UNSAFE_getByType(MapView);
  expect(instance.animateToRegion).not.toHaveBeenCalled();
  act(() => props.onMapReady());
  screen.rerender(map({focus: [{...roma}]}));
  screen.rerender(map({focus: [puebla]}));
  const visited = instance.animateToRegion.mock.calls.map(([region]) => region.latitude);
  expect(visited).toEqual([roma.lat, puebla.lat]);
});
