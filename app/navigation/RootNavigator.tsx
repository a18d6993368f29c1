import { type LinkingOptions, NavigationContainer, type NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Linking } from 'react-native';

import { navigationTheme } from '@/constants/theme';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import type { RouteAccess, RouteName, ScreenSource } from '@/utils/routes';

import { AccessGate } from './AccessGate';
import { HomeScreen, TAB_PATHS, type TabParamList } from './HomeScreen';
import { routes } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: NavigatorScreenParams<TabParamList> | undefined;
    }
  }
}

type RegisteredRoute = ScreenSource<object> & {
  path?: string;
  access?: RouteAccess;
  options?: NativeStackNavigationOptions;
};

const Stack = createNativeStackNavigator();
const routeEntries = Object.entries(routes) as [RouteName, RegisteredRoute][];

const linkingConfig: LinkingOptions<ReactNavigation.RootParamList>['config'] = {
  // A screen opened by a link has Home beneath it, so Back stays in the app.
  initialRouteName: 'Home',
  screens: {
    Home: { screens: TAB_PATHS },
    ...Object.fromEntries(routeEntries.flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
  },
};

export function RootNavigator({ linkPrefixes }: { linkPrefixes: string[] }) {
  useLiveUpdates();
  // The default `getInitialURL` gives up after 150 ms, which drops the link that opened the app on a slow launch.
  const linking = { prefixes: linkPrefixes, config: linkingConfig, getInitialURL: () => Linking.getInitialURL() };
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {routeEntries.map(([name, { path, access, ...screenProps }]) => (
          <Stack.Screen
            key={name}
            name={name}
            {...screenProps}
            layout={
              access &&
              (({ children }) => (
                <AccessGate routeName={name} access={access}>
                  {children}
                </AccessGate>
              ))
            }
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
