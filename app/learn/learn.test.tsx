import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { Linking as NativeLinking } from 'react-native';

import type { ContentInput } from '@/api/generated/endpoints';
import {
  createDraftContent,
  createPublishedContent,
  DIY_BODY,
  QUIZ_BODY,
  signInFollowingTopics,
} from '@/e2e/factories/content';
import { press, renderApp, testApi } from '@/e2e/support/renderApp';
import { type TestUser, uploadTestPhoto } from '@/e2e/support/testApi';

let staff: TestUser;

beforeEach(async () => {
  staff = await testApi.signInAsStaff();
});

async function openItem(body: ContentInput['body']) {
  const item = await createPublishedContent(staff, { body });
  return { item, device: await renderApp({ path: `content/${item.id}` }) };
}

describe('feed', () => {
  test('invites a guest who follows no topic to pick some', async () => {
    await createPublishedContent(staff, { title: 'Cornering' });

    await renderApp({ path: 'learn' });

    expect(await screen.findByRole('button', { name: 'Pick topics' })).toBeOnTheScreen();
    expect(screen.queryByText('Cornering')).toBeNull();
  });

  test('shows unfollowed topics after Browse all', async () => {
    await createPublishedContent(staff, { title: 'Cornering', topics: ['safety'] });
    await renderApp({ path: 'learn', user: await signInFollowingTopics(testApi, ['gear']) });
    await screen.findByText('Nothing in your topics yet');

    await press('Browse all');

    expect(await screen.findByText('Cornering')).toBeOnTheScreen();
  });

  test('hides Back to your feed from a rider who follows no topic', async () => {
    await createPublishedContent(staff, { title: 'Cornering' });
    await renderApp({ path: 'learn' });

    await press('Browse all');

    await screen.findByText('Cornering');
    expect(screen.queryByRole('button', { name: 'Back to your feed' })).toBeNull();
  });

  test('filters by format', async () => {
    await createPublishedContent(staff, { title: 'Cornering' });
    await createPublishedContent(staff, { title: 'Braking quiz', body: QUIZ_BODY });
    await renderApp({ path: 'learn', user: await signInFollowingTopics(testApi, ['safety']) });
    await screen.findByText('Cornering');

    await press('Quizzes', 'radio');

    expect(await screen.findByText('Quiz · 2 questions')).toBeOnTheScreen();
    expect(screen.queryByText('Cornering')).toBeNull();
  });

  test('is readable and marked offline after a restart without a connection', async () => {
    await createPublishedContent(staff, { title: 'Cornering' });
    const device = await renderApp({ path: 'learn', user: await signInFollowingTopics(testApi, ['safety']) });
    await waitFor(async () => expect(await AsyncStorage.getItem('offline-cache')).toContain('Cornering'));
    await screen.unmount();
    device.setOffline(true);

    await renderApp({ path: 'learn', device });

    expect(await screen.findByText('Cornering')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe('item', () => {
  test('shares its title and web address', async () => {
    const { item, device } = await openItem(QUIZ_BODY);

    await press('Share');

    expect(device.sharing.shareText).toHaveBeenCalledWith(`Cornering\n${testApi.url}/share/content/${item.id}`);
  });

  test('opens from its shared web address on a cold start', async () => {
    const item = await createPublishedContent(staff, { body: QUIZ_BODY });
    jest.mocked(NativeLinking.getInitialURL).mockResolvedValueOnce(`${testApi.url}/share/content/${item.id}`);

    await renderApp();

    expect(await screen.findByRole('heading', { name: 'Cornering' })).toBeOnTheScreen();
  });

  test('says that an unpublished item was taken down', async () => {
    const draft = await createDraftContent(staff);

    await renderApp({ path: `content/${draft.id}` });

    expect(await screen.findByText(/has been taken down/)).toBeOnTheScreen();
  });

  test('opens an article’s link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openItem({ format: 'article', blocks: [{ kind: 'link', label: 'Recalls', url: 'https://example.com/r' }] });

    await press(/Recalls/, 'link');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/r');
  });

  test('offers a retry when the video fails', async () => {
    const play = jest.spyOn(Object.getPrototypeOf(createVideoPlayer(null)), 'play');
    await openItem({ format: 'video', video_id: '/dev/videos/missing.mp4', transcript: '' });
    await press('Play video');
    const player = play.mock.contexts[0] as VideoPlayer;

    await act(() => player.emit('statusChange', { status: 'error' }));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('shows the feedback of the chosen quiz answer only', async () => {
    await openItem(QUIZ_BODY);

    await press(/Rear/);

    expect(screen.getByText('The rear tire unloads.')).toBeOnTheScreen();
    expect(screen.queryByText('Weight shifts forward.')).toBeNull();
  });

  test('does not let a quiz answer be changed', async () => {
    await openItem(QUIZ_BODY);

    await press(/Rear/);

    expect(screen.getByRole('button', { name: /Front/ })).toBeDisabled();
  });

  test('shows the score at the end of a quiz', async () => {
    await openItem(QUIZ_BODY);

    await press(/Rear/);
    await press('Next question');
    await press(/Cold/);
    await press('See your score');

    expect(screen.getByText('1 out of 2')).toBeOnTheScreen();
  });

  test('counts the ticked steps of a guide', async () => {
    await openItem(DIY_BODY);

    await press('2. Lube', 'checkbox');

    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  test('shows the next slide’s caption', async () => {
    const imageKey = await uploadTestPhoto(staff, 'content_image');
    const slides = ['Gravel', 'Sand'].map((title) => ({ title, image_key: imageKey, caption: `Riding on ${title}` }));
    await openItem({ format: 'slideshow', slides });

    await press('Next slide');

    expect(screen.getByText('Riding on Sand')).toBeOnTheScreen();
  });

  test('opens an infographic in the zoom viewer', async () => {
    const imageKey = await uploadTestPhoto(staff, 'content_image');
    await openItem({ format: 'infographic', image_key: imageKey, description: 'Six checks.' });

    await press('Zoom in: Cornering');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });
});
