import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';
import { createElement } from 'react';

import { App } from '@/App';
import { phoneAdapters } from '@/device/phoneAdapters';
import { startCrashReporting } from '@/utils/crashReporting';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

registerRootComponent(() => createElement(App, { apiUrl, device: phoneAdapters, linkPrefix: createURL('/') }));
