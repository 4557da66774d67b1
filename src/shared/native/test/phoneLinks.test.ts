import {Linking} from 'react-native';
import {phoneLinks} from '../phoneLinks';

test('a link reports whether an app took it', async () => {
  Linking.openURL
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('Unable to open URL'));
  expect(await phoneLinks.open('tel:+528000000000')).toBe(true);
  expect(await phoneLinks.open('mailto:hola@example.com')).toBe(false);
});

test("the iOS simulator's answer for the dialler it lacks counts as not opened", async () => {
  Linking.openURL.mockResolvedValueOnce(false);
  expect(await phoneLinks.open('tel:+528000000000')).toBe(false);
});
