import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Persistor, persistStore } from 'redux-persist';

import { createTestDevice, TEST_PHOTO, type TestDevice } from '@/e2e/support/testDevice';

import { createAppStore } from '.';
import { draftPhotosAdded, selectSellDraft, sellDraftSlice } from './sellDraftSlice';

async function restoreStore(device: TestDevice) {
  const store = createAppStore('http://localhost', device);
  const persistor = await new Promise<Persistor>((resolve) => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor));
  });
  return { store, persistor };
}

beforeEach(() => AsyncStorage.clear());

test('a restored draft finds its photos after the app’s directory has moved', async () => {
  const device = createTestDevice();
  const firstLaunch = await restoreStore(device);
  const file = { ...TEST_PHOTO, uri: 'file:///old/drafts/1.jpg' };
  firstLaunch.store.dispatch(draftPhotosAdded([{ id: '1', slotIndex: 0, file }]));
  await firstLaunch.persistor.flush();
  device.files.resolveDraftFile.mockReturnValue({ ...file, uri: 'file:///new/drafts/1.jpg' });

  const { store } = await restoreStore(device);

  expect(selectSellDraft(store.getState()).photos).toMatchObject([{ file: { uri: 'file:///new/drafts/1.jpg' } }]);
});

test('a draft stored at version 1 keeps its values and has no owner', async () => {
  const { values, suggestions } = sellDraftSlice.getInitialState();
  const sellDraft = { stepIndex: 2, values: { ...values, vin: 'JYARJ12E97A021125' }, photos: [], suggestions };
  const storedSlices = { sellDraft: JSON.stringify(sellDraft), _persist: JSON.stringify({ version: 1 }) };
  await AsyncStorage.setItem('persist:kickstand', JSON.stringify(storedSlices));

  const { store } = await restoreStore(createTestDevice());

  expect(selectSellDraft(store.getState())).toEqual({ ...sellDraft, ownerId: null });
});
