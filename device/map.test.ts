import { Platform } from 'react-native';

import { map } from './map';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: false } } }));
jest.mock('react-native-maps', () => ({}));

test('without a Google Maps key, only iOS has a map', () => {
  expect(map.MapView !== null).toBe(Platform.OS === 'ios');
});
