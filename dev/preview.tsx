import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { browserAdapters } from './adapters/browserAdapters';

// The browser tests store the address of their own API.
const apiUrl = localStorage.getItem('api-url') ?? `http://${location.hostname}:8000`;

// A phone draws no focus ring around a text field.
document.head.append(
  Object.assign(document.createElement('style'), { textContent: 'input, textarea { outline: none }' }),
);

registerRootComponent(() => <App apiUrl={apiUrl} device={browserAdapters} linkPrefix={location.origin} />);
