import type { ContentDetail, ContentInput, DiyBody, QuizBody, Topic } from '@/api/generated/endpoints';
import { type TestApi, type TestUser, uploadTestPhoto } from '@/e2e/support/testApi';

/** Creates a complete draft of a Safety article titled "Cornering", unless `overrides` says otherwise. */
export async function createDraftContent(
  staff: TestUser,
  overrides: Partial<ContentInput> = {},
): Promise<ContentDetail> {
  return staff.client.post('/staff/content', {
    title: 'Cornering',
    topics: ['safety'],
    cover_key: await uploadTestPhoto(staff, 'content_image'),
    body: { format: 'article', blocks: [{ kind: 'paragraph', text: 'Look through the turn.' }] },
    ...overrides,
  });
}

export async function createPublishedContent(
  staff: TestUser,
  overrides: Partial<ContentInput> = {},
): Promise<ContentDetail> {
  const draft = await createDraftContent(staff, overrides);
  return staff.client.post(`/staff/content/${draft.id}/publish`);
}

export async function signInFollowingTopics(testApi: TestApi, topics: Topic[]): Promise<TestUser> {
  const user = await testApi.signIn();
  await user.client.patch('/profile', { topics });
  return user;
}

export const QUIZ_BODY: QuizBody = {
  format: 'quiz',
  questions: [
    {
      prompt: 'Which brake does most of the work?',
      answers: [
        { text: 'Front', is_correct: true, feedback: 'Weight shifts forward.' },
        { text: 'Rear', is_correct: false, feedback: 'The rear tire unloads.' },
      ],
    },
    {
      prompt: 'When do you check tire pressure?',
      answers: [
        { text: 'Hot', is_correct: false, feedback: '' },
        { text: 'Cold', is_correct: true, feedback: '' },
      ],
    },
  ],
};

export const DIY_BODY: DiyBody = {
  format: 'diy',
  difficulty: 'easy',
  duration_minutes: 90,
  tools: ['Soft brush', 'Chain lube'],
  safety_note: 'Keep the engine off.',
  steps: [
    { title: 'Clean', text: 'Brush the chain.', image_key: null },
    { title: 'Lube', text: 'Spray the lower run.', image_key: null },
  ],
};
