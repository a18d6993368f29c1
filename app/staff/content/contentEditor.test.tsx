import { screen } from '@testing-library/react-native';

import type { ContentDetail, PageContentSummary } from '@/api/generated/endpoints';
import { createDraftContent, createPublishedContent, DIY_BODY, QUIZ_BODY } from '@/e2e/factories/content';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';

let staff: TestUser;

beforeEach(async () => {
  staff = await testApi.signInAsStaff();
});

async function startItem(formatLabel: string) {
  await renderApp({ path: 'staff/content', user: staff });
  await press('New item');
  await press(formatLabel);
  await fillField('Title', 'Braking');
}

function openEditor(item: ContentDetail) {
  return renderApp({ path: `staff/content/${item.id}`, user: staff });
}

function fetchItem({ id }: ContentDetail): Promise<ContentDetail> {
  return staff.client.get(`/staff/content/${id}`);
}

async function fetchTitles(path: string) {
  const page: PageContentSummary = await staff.client.get(path);
  return page.items.map((item) => item.title);
}

test('a draft with only a title appears in the staff list', async () => {
  await startItem('Slideshow');

  await press('Save draft');

  expect(await screen.findByRole('button', { name: /Braking.*Draft/ })).toBeOnTheScreen();
});

test('a refused publish marks every empty field', async () => {
  await startItem('Article');

  await press('Publish');

  expect(await screen.findAllByText('Add this before riders can see it.')).toHaveLength(3);
});

test('saving after a refused publish leaves one draft', async () => {
  await startItem('Article');
  await press('Publish');
  await screen.findAllByText('Add this before riders can see it.');
  await fillField('Title', 'Braking well');

  await press('Save draft');

  await screen.findByText('Saved');
  expect(await fetchTitles('/staff/content')).toEqual(['Braking well']);
});

test('a video site’s page address is refused with the reason', async () => {
  await startItem('Video');
  await fillField('Video address', 'https://www.youtube.com/watch?v=abc123');

  await press('Save draft');

  expect(await screen.findByText(/address of a web page/)).toBeOnTheScreen();
});

test('a question needs a right answer', async () => {
  await startItem('Quiz');
  await press('Add a question');
  await fillField('Question', 'Which brake?');
  await fillField('Answer 1', 'Front');
  await fillField('Answer 2', 'Rear');

  await press('Save draft');

  expect(await screen.findByText('Mark one answer as right.')).toBeOnTheScreen();
});

test('marking an answer as right unmarks the other', async () => {
  await openEditor(await createDraftContent(staff, { body: { ...QUIZ_BODY, questions: [QUIZ_BODY.questions[0]] } }));

  await press('Answer 2 is right', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Answer 2 is right' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Answer 1 is right' })).not.toBeChecked();
});

test('reordered steps are saved in their new order', async () => {
  const item = await createDraftContent(staff, { body: DIY_BODY });
  await openEditor(item);

  await press('Move Step 2 up');
  await press('Save draft');

  await screen.findByText('Saved');
  expect((await fetchItem(item)).body).toMatchObject({ steps: [{ title: 'Lube' }, { title: 'Clean' }] });
});

test('a removed step stays removed after a refused publish', async () => {
  const item = await createDraftContent(staff, { cover_key: null, body: DIY_BODY });
  await openEditor(item);
  await press('Remove Step 1');
  await press('Remove');
  await press('Publish');
  await screen.findByText('Add this before riders can see it.');
  await fillField('Title', 'Chain care');

  await press('Save draft');

  await screen.findByText('Saved');
  expect((await fetchItem(item)).body).toMatchObject({ steps: [{ title: 'Lube' }] });
});

test('edits survive a visit to the preview', async () => {
  await openEditor(await createDraftContent(staff, { body: DIY_BODY }));
  await press('Move Step 2 up');
  await press('Preview', 'radio');
  await screen.findByText('1. Lube');

  await press('Edit', 'radio');

  expect(screen.getAllByLabelText('Step title')[0]).toHaveDisplayValue('Lube');
});

test('the preview shows unsaved changes', async () => {
  await openEditor(await createDraftContent(staff));
  await fillField('Paragraph text', 'Brake before the turn.');

  await press('Preview', 'radio');

  expect(await screen.findByText('Brake before the turn.')).toBeOnTheScreen();
});

test('publishing adds the item to the feed', async () => {
  await openEditor(await createDraftContent(staff, { title: 'Cornering' }));

  await press('Publish');

  await screen.findByText('Published for riders');
  expect(await fetchTitles('/content')).toEqual(['Cornering']);
});

test('unpublishing removes the item from the feed', async () => {
  await openEditor(await createPublishedContent(staff));

  await press('Unpublish');
  await press('Move to drafts');

  await screen.findByText('Moved back to drafts');
  expect(await fetchTitles('/content')).toEqual([]);
});

test('deleting a draft removes it', async () => {
  await openEditor(await createDraftContent(staff));

  await press('Delete draft');
  await press('Delete');

  await screen.findByText('Draft deleted');
  expect(await fetchTitles('/staff/content')).toEqual([]);
});
