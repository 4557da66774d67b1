import {Linking} from 'react-native';
import type {Links} from './deviceServices';

export const phoneLinks: Links = {
  open: url =>
    Linking.openURL(url).then(
      opened => opened !== false,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};
