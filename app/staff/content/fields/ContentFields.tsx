import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentFormat } from '@/api/generated/endpoints';
import { ChipsField } from '@/components/form/ChipsField';
import { TOPICS } from '@/constants/topics';

import { useContentForm } from '../contentSchema';
import { ArticleFields } from './ArticleFields';
import { DiyFields } from './DiyFields';
import { InfographicFields } from './InfographicFields';
import { ImageField, LineField } from './inputs';
import { QuizFields } from './QuizFields';
import { SlideshowFields } from './SlideshowFields';
import { VideoFields } from './VideoFields';

const BODY_FIELDS: Record<ContentFormat, ComponentType> = {
  article: ArticleFields,
  video: VideoFields,
  diy: DiyFields,
  quiz: QuizFields,
  slideshow: SlideshowFields,
  infographic: InfographicFields,
};

export function ContentFields({ format }: { format: ContentFormat }) {
  const { t } = useTranslation();
  const { control } = useContentForm();
  const BodyFields = BODY_FIELDS[format];
  return (
    <>
      <LineField name="title" label={t('learn.editor.title')} />
      <LineField name="summary" label={t('learn.editor.summary')} hint={t('learn.editor.summaryHint')} />
      <ChipsField
        control={control}
        name="topics"
        label={t('learn.editor.topics')}
        hint={format === 'diy' ? t('learn.editor.diyTopicHint') : undefined}
        options={TOPICS.map((value) => ({ value, label: t(`account.topic.${value}`) }))}
      />
      <ImageField name="cover_key" label={t('learn.editor.cover')} hint={t('learn.editor.coverHint')} />
      <BodyFields />
    </>
  );
}
