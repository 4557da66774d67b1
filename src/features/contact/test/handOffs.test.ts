import {Platform} from 'react-native';
import {directionsTo, mailTo} from '../handOffs';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?daddr=19.4,-99.1'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=19.4%2C-99.1'],
])("directions on %s open the phone's own maps", (system, url) => {
  jest.replaceProperty(Platform, 'OS', system);
  expect(directionsTo({lat: 19.4, lng: -99.1, address: ''})).toMatchObject({
    url,
    shown: '19.4, -99.1',
  });
});

test('signs in an address or a subject add no fields to the mail', () => {
  expect(mailTo('ideas?cc=x@example.com', 'Sí & no').url).toBe(
    'mailto:ideas%3Fcc%3Dx@example.com?subject=S%C3%AD%20%26%20no',
  );
});
