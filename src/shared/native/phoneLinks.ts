import {Linking} from 'react-native';
import type {Links} from './deviceServices';

export const phoneLinks: Links = {
  open: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};
