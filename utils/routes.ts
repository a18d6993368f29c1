import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each area's `routes.ts` adds its screens to `ReactNavigation.RootParamList`, so no area imports another. */
type RootParamList = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type RouteName = keyof RootParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;

export type RouteAccess = 'user' | 'staff';

/** A staff screen uses `getComponent`, so that its module is loaded when it is first shown, not at start-up. */
export type ScreenSource<Props> = { component: ComponentType<Props> } | { getComponent: () => ComponentType<Props> };

export type RouteDefinitions = {
  [Name in RouteName]?: ScreenSource<ScreenProps<Name>> & {
    /** The deep link pattern, such as `vehicles/:vehicleId`. */
    path?: string;
    /** Who may see the screen. Anyone else gets a sign-in prompt or a refusal. */
    access?: RouteAccess;
    options?: NativeStackNavigationOptions;
  };
};
