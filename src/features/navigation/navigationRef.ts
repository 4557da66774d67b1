import {createNavigationContainerRef, StackActions} from '@react-navigation/native';
import type {RootParams, ScreenParams, Tab} from './routes';

export const navigationRef = createNavigationContainerRef<RootParams>();

/** Shows a tab's first screen, from anywhere. */
export const openTab = <Name extends Tab>(tab: Name, params?: ScreenParams[Name]): void =>
  navigationRef.dispatch(
    StackActions.popTo('Tabs', {screen: `${tab}Tab`, params: {screen: tab, params, pop: true}}),
  );

/** Closes every screen of every tab, and with them whatever they showed. */
export const restartAt = (tab: Tab): void =>
  navigationRef.resetRoot({routes: [{name: 'Tabs', state: {routes: [{name: `${tab}Tab`}]}}]});
