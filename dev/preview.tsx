import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { browserAdapters } from './adapters/browserAdapters';
import { emulateFontScale } from './fontScale';

// The browser tests store the address of their own API.
const apiUrl = localStorage.getItem('api-url') ?? `http://${location.hostname}:8000`;

const storedFontScale = localStorage.getItem('font-scale');
if (storedFontScale) emulateFontScale(Number(storedFontScale));

// On a phone, a text field has no focus ring and a multiline one grows with its text.
const TEXT_FIELD_CSS = 'input, textarea { outline: none } textarea { field-sizing: content }';
document.head.append(Object.assign(document.createElement('style'), { textContent: TEXT_FIELD_CSS }));

registerRootComponent(() => <App apiUrl={apiUrl} device={browserAdapters} linkPrefix={location.origin} />);
