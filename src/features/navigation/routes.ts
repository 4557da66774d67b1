import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AccountParams} from './params/account';
import type {FindParams} from './params/find';
import type {OrdersParams} from './params/orders';
import type {PlacesParams} from './params/places';
import type {ShopParams} from './params/shop';

export type ScreenParams = ShopParams & FindParams & AccountParams & PlacesParams & OrdersParams;
export type ScreenName = keyof ScreenParams;

/** Each tab goes by its first screen. */
export const TABS = ['Home', 'Search', 'Cart', 'Favourites', 'Account'] as const;
export type Tab = (typeof TABS)[number];

export type TabParams = Record<`${Tab}Tab`, NavigatorScreenParams<ScreenParams> | undefined>;
export type RootParams = ScreenParams & {Tabs: NavigatorScreenParams<TabParams> | undefined};

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootParams, Name>;

export type Screens<Params> = {
  [Name in keyof Params & ScreenName]: ComponentType<ScreenProps<Name>>;
};

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type, @typescript-eslint/consistent-type-definitions -- React Navigation is typed by declaration merging. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
