import {formatDistance, overviewOf, placeBranches} from '../nearness';

const roma = {name: 'Roma', lat: 19.418, lng: -99.1602};
const alamos = {name: 'Álamos', lat: 19.398, lng: -99.142};
const puebla = {name: 'Puebla', lat: 19.0528, lng: -98.2215};
const branches = [roma, puebla, alamos];
const cholula = {name: 'Shopper', lat: 19.06, lng: -98.3};
const names = places => places.map(place => place.name);

test('branches go by distance, or by Spanish name with no origin', () => {
  expect(names(placeBranches(branches, cholula))).toEqual(['Puebla', 'Álamos', 'Roma']);
  expect(names(placeBranches(branches, null))).toEqual(['Álamos', 'Puebla', 'Roma']);
});

test.each([
  [{lat: 19.42, lng: -99.16}, ['Roma', 'Álamos']],
  [{lat: 20.97, lng: -89.62}, ['Puebla']],
])('from %o the map frames %j', (point, framed) => {
  const origin = {...point, name: 'Shopper'};
  expect(names(overviewOf(placeBranches(branches, origin), origin))).toEqual([
    'Shopper',
    ...framed,
  ]);
});

test.each([
  [0, '50 m', '1 km'],
  [0.337, '350 m', '1 km'],
  [0.98, '1.0 km', '1 km'],
  [2.44, '2.4 km', '2 km'],
  [9.96, '10 km', '10 km'],
  [1640.2, '1,640 km', '1,640 km'],
])('%d km reads "%s", or "%s" from a postcode', (km, exact, approximate) => {
  expect([formatDistance(km, false), formatDistance(km, true)]).toEqual([exact, approximate]);
});
