import {render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {PackShot} from '../PackShot';

const createPackShot = thumbnailUrl => (
  <PackShot product={{category: 'medicine', thumbnailUrl}} badgeSize={64} />
);

test("a reused card discards the previous product's native image", () => {
  render(createPackShot('/first.webp'));
  const previousImage = screen.UNSAFE_getByType(Image).instance;
  screen.rerender(createPackShot('/second.webp'));
  expect(screen.UNSAFE_getByType(Image).instance).not.toBe(previousImage);
});
