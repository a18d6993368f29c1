import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContentInput } from '@/api/generated/endpoints';
import { MediaImage } from '@/components/MediaImage';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { ArticleView } from './ArticleView';
import { DiyGuideView } from './DiyGuideView';
import { InfographicView } from './InfographicView';
import { QuizView } from './QuizView';
import { SlideshowView } from './SlideshowView';
import { TitledText } from './TitledText';
import { VideoPlayer } from './VideoPlayer';

/** A published item, or the editor's unsaved values. */
type Content = ContentInput & { published_at?: string | null };

type Props = {
  content: Content;
  /** Called with the body's offset from the top of this view, when a quiz shows its next page. */
  onScrollRequest?: (offset: number) => void;
};

/** Renders an item of any format, on the reader's screen and in the editor's preview. */
export function ContentView({ content, onScrollRequest }: Props) {
  const { t } = useTranslation();
  const bodyOffset = useRef(0);
  const { title, summary, topics = [], published_at: publishedAt } = content;
  return (
    <Stack gap="lg" style={styles.content}>
      <LeadingMedia content={content} />
      <Stack gap="sm">
        <Text variant="overline" color="primaryText">
          {joinDetails(...topics.map((topic) => t(`account.topic.${topic}`)))}
        </Text>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        {summary ? <Text color="textSecondary">{summary}</Text> : null}
        {publishedAt ? (
          <Text variant="caption" color="textSecondary">
            {t('learn.publishedOn', { date: formatDate(publishedAt) })}
          </Text>
        ) : null}
      </Stack>
      <View onLayout={(event) => (bodyOffset.current = event.nativeEvent.layout.y)}>
        <BodyView content={content} onPageChange={() => onScrollRequest?.(bodyOffset.current)} />
      </View>
    </Stack>
  );
}

function LeadingMedia({ content: { body, cover_key: coverKey } }: { content: Content }) {
  if (body.format === 'video') return <VideoPlayer videoId={body.video_id} coverKey={coverKey} />;
  // In the other formats, the cover would push the slides, picture or first question off the screen.
  if (body.format !== 'article' && body.format !== 'diy') return null;
  return <MediaImage mediaKey={coverKey} size="full" style={styles.cover} />;
}

function BodyView({ content: { body, title }, onPageChange }: { content: Content; onPageChange: () => void }) {
  const { t } = useTranslation();
  switch (body.format) {
    case 'article':
      return <ArticleView blocks={body.blocks} />;
    case 'video':
      return <TitledText title={t('learn.video.transcript')} text={body.transcript} />;
    case 'diy':
      return <DiyGuideView guide={body} />;
    case 'quiz':
      return <QuizView questions={body.questions} onPageChange={onPageChange} />;
    case 'slideshow':
      return <SlideshowView slides={body.slides} />;
    case 'infographic':
      return <InfographicView infographic={body} title={title} />;
  }
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  cover: { aspectRatio: 16 / 10, borderRadius: radii.card },
});
