import type { ContentDetail } from '@/api/generated/endpoints';
import { DIY_BODY, QUIZ_BODY } from '@/e2e/factories/content';

import { type BlockValues, contentSchema } from './contentSchema';
import { buildContentValues, buildEmptyValues } from './contentValues';

const BODIES: ContentDetail['body'][] = [
  {
    format: 'article',
    blocks: [
      { kind: 'heading', text: 'Fit' },
      { kind: 'paragraph', text: 'Snug.\n\nNot tight.' },
      { kind: 'tip', text: 'Buy it new.' },
      { kind: 'list', is_numbered: true, items: ['Measure', 'Twist'] },
      { kind: 'image', image_key: 'helmet', caption: 'A helmet' },
      { kind: 'link', label: 'Recalls', url: 'https://example.com/recalls' },
    ],
  },
  { format: 'video', video_id: null, transcript: '' },
  { format: 'infographic', image_key: 'chart', description: 'Six checks.' },
  { format: 'slideshow', slides: [{ image_key: 'sand', title: 'Sand', caption: '' }] },
  QUIZ_BODY,
  DIY_BODY,
];

function parseBlock(block: BlockValues) {
  const body = { format: 'article', blocks: [block] };
  return contentSchema.safeParse({ ...buildEmptyValues('article'), title: 'Fit', body });
}

test.each(BODIES)('an unedited $format body is saved unchanged', (body) => {
  const input = { title: 'Fit', summary: '', topics: [], cover_key: 'cover', body };
  const derivedFields = { id: '1', format: body.format, part_count: null, reading_minutes: null, published_at: null };

  expect(contentSchema.parse(buildContentValues({ ...input, ...derivedFields }))).toEqual(input);
});

test('a list drops blank lines and surrounding spaces', () => {
  const result = parseBlock({ kind: 'list', is_numbered: false, items: ' Measure \r\n\nTwist\n' });

  expect(result.data?.body).toMatchObject({ blocks: [{ items: ['Measure', 'Twist'] }] });
});

test('a list over the limit names the limit', () => {
  const result = parseBlock({ kind: 'list', is_numbered: false, items: 'Item\n'.repeat(51) });

  expect(result.error?.issues[0].message).toBe('Use 50 lines or fewer.');
});

test('a link without a scheme becomes HTTPS', () => {
  const result = parseBlock({ kind: 'link', label: 'Recalls', url: 'example.com/recalls' });

  expect(result.data?.body).toMatchObject({ blocks: [{ url: 'https://example.com/recalls' }] });
});

test.each(['recalls', 'javascript:alert(1)', 'ftp://example.com/file'])('the link %s is refused', (url) => {
  const result = parseBlock({ kind: 'link', label: 'Recalls', url });

  expect(result.error?.issues[0].message).toBe('Enter a web address, like example.com/page.');
});

test('a picture block needs a picture', () => {
  const result = parseBlock({ kind: 'image', image_key: [], caption: 'A helmet' });

  expect(result.error?.issues[0].message).toBe('Add a picture.');
});
