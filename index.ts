import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';
import { createElement } from 'react';
import { Appearance } from 'react-native';

import { App } from '@/App';
import { phoneAdapters } from '@/device/phoneAdapters';
import { startCrashReporting } from '@/utils/crashReporting';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

// The theme is light only, so Android's dialogs and navigation bar must not follow the system's dark mode.
Appearance.setColorScheme('light');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

registerRootComponent(() => createElement(App, { apiUrl, device: phoneAdapters, linkPrefix: createURL('/') }));
