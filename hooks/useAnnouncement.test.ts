import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

test('announces a message on iOS only', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  await renderHook(() => useAnnouncement('Profile saved'));

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Profile saved', { queue: true }]] : []);
});
