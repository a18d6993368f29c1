import type { ArticleBody, ContentDetail, ContentFormat } from '@/api/generated/endpoints';
import { buildFormPhotos } from '@/components/photos/photoSchema';

import type { BlockValues, ContentValues } from './contentSchema';

type BodyValues = ContentValues['body'];

export const EMPTY_BLOCKS: Record<BlockValues['kind'], BlockValues> = {
  paragraph: { kind: 'paragraph', text: '' },
  heading: { kind: 'heading', text: '' },
  list: { kind: 'list', is_numbered: false, items: '' },
  image: { kind: 'image', image_key: [], caption: '' },
  link: { kind: 'link', label: '', url: '' },
  tip: { kind: 'tip', text: '' },
};

const EMPTY_BODIES: Record<ContentFormat, BodyValues> = {
  article: { format: 'article', blocks: [] },
  video: { format: 'video', video_id: '', transcript: '' },
  diy: { format: 'diy', difficulty: 'easy', duration_minutes: '', tools: '', safety_note: '', steps: [] },
  quiz: { format: 'quiz', questions: [] },
  slideshow: { format: 'slideshow', slides: [] },
  infographic: { format: 'infographic', image_key: [], description: '' },
};

export function buildEmptyValues(format: ContentFormat): ContentValues {
  return { title: '', summary: '', topics: format === 'diy' ? ['diy'] : [], cover_key: [], body: EMPTY_BODIES[format] };
}

/** The inverse of `contentSchema`. */
export function buildContentValues({ title, summary, topics, cover_key, body }: ContentDetail): ContentValues {
  return { title, summary, topics, cover_key: buildImageValue(cover_key), body: buildBodyValues(body) };
}

function buildImageValue(key: string | null) {
  return buildFormPhotos(key ? [key] : []);
}

function convertImageKey<Part extends { image_key: string | null }>({ image_key, ...otherFields }: Part) {
  return { ...otherFields, image_key: buildImageValue(image_key) };
}

function buildBlockValues(block: ArticleBody['blocks'][number]): BlockValues {
  if (block.kind === 'image') return convertImageKey(block);
  if (block.kind === 'list') return { ...block, items: block.items.join('\n') };
  return block;
}

function buildBodyValues(body: ContentDetail['body']): BodyValues {
  switch (body.format) {
    case 'article':
      return { ...body, blocks: body.blocks.map(buildBlockValues) };
    case 'video':
      return { ...body, video_id: body.video_id ?? '' };
    case 'quiz':
      return body;
    case 'slideshow':
      return { ...body, slides: body.slides.map(convertImageKey) };
    case 'infographic':
      return convertImageKey(body);
    case 'diy':
      return {
        ...body,
        duration_minutes: String(body.duration_minutes ?? ''),
        tools: body.tools.join('\n'),
        steps: body.steps.map(convertImageKey),
      };
  }
}
