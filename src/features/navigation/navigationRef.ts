import {createNavigationContainerRef, StackActions} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import type {RootParams, ScreenName, ScreenParams, Tab} from './routes';

export const navigationRef = createNavigationContainerRef<RootParams>();

/** Shows a tab's first screen, from anywhere. */
export const openTab = <Name extends Tab>(tab: Name, params?: ScreenParams[Name]): void =>
  navigationRef.dispatch(
    StackActions.popTo('Tabs', {screen: `${tab}Tab`, params: {screen: tab, params, pop: true}}),
  );

const among = (names: ScreenName[], route: {name: string}): boolean =>
  names.some(name => name === route.name);

/** Whether any of these screens is open over the tabs. */
export const isOpen = (names: ScreenName[]): boolean =>
  navigationRef.getRootState()?.routes.some(route => among(names, route)) ?? false;

/** Closes a flow's screens and opens others in one move. */
export const replaceScreens = (
  names: ScreenName[],
  opened: {name: string; params?: object}[],
): void => {
  const state = navigationRef.getRootState()!;
  const routes = [
    ...state.routes.filter(route => !among(names, route)),
    ...opened.map(route => ({...route, key: nanoid()})),
  ];
  navigationRef.resetRoot({...state, routes, index: routes.length - 1});
};

/** Closes every screen of every tab but `kept`, and with them whatever they showed. */
export const restartAt = (tab: Tab, kept: ScreenName[] = []): void => {
  const tabs = {name: 'Tabs', state: {routes: [{name: `${tab}Tab`}]}};
  const open = navigationRef.getRootState()?.routes ?? [];
  const routes = open
    .filter(route => among(kept, route))
    .map(({key, name, params}) => ({key, name, params}));
  navigationRef.resetRoot({routes: [tabs, ...routes]});
};
