import { type Persistor, persistStore } from 'redux-persist';

import { createTestDevice, TEST_PHOTO, type TestDevice } from '@/e2e/support/testDevice';

import { createAppStore } from '.';
import { draftPhotosAdded, selectSellDraft } from './sellDraftSlice';

async function restoreStore(device: TestDevice) {
  const store = createAppStore('http://localhost', device);
  const persistor = await new Promise<Persistor>((resolve) => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor));
  });
  return { store, persistor };
}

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
