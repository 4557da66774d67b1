import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import type {RootParams, ScreenName, ScreenParams, Screens} from '../../features/navigation/routes';
import {accountScreens} from './account';
import {findScreens} from './find';
import {ordersScreens} from './orders';
import {placesScreens} from './places';
import {shopScreens} from './shop';

const SCREENS: Screens<ScreenParams> = {
  ...shopScreens,
  ...findScreens,
  ...accountScreens,
  ...placesScreens,
  ...ordersScreens,
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];

export const Stack = createNativeStackNavigator<RootParams>();

/** Screens draw their own headers. */
export const NO_HEADER = {headerShown: false};

/** Since iOS 26 a swipe anywhere goes back. On these, such a swipe is meant for a map or a web page. */
const EDGE_SWIPE_SCREENS: ScreenName[] = ['Branches', 'CardPayment', 'Consultation'];
const EDGE_SWIPE_OPTIONS = {fullScreenGestureEnabled: false};

export const stackScreen = (name: ScreenName): ReactNode => (
  <Stack.Screen
    key={name}
    name={name}
    component={SCREENS[name] as ComponentType}
    options={EDGE_SWIPE_SCREENS.includes(name) ? EDGE_SWIPE_OPTIONS : undefined}
  />
);
