import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContentPagesInfiniteQuery } from '@/api/content';
import type { ContentFormat } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { CONTENT_FORMATS } from '@/components/content/contentFormats';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Stack';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/constants/theme';
import { usePreferences } from '@/hooks/usePreferences';

import { ContentCard, ContentCardsSkeleton } from './ContentCard';
import { FeedEmptyState } from './FeedEmptyState';

export function LearnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topics, isLoading } = usePreferences();
  const [format, setFormat] = useState<ContentFormat>();
  const [isBrowsingAll, setIsBrowsingAll] = useState(false);
  const hasScope = isBrowsingAll || topics.length > 0;
  const queryArgs = { format, topic: isBrowsingAll ? undefined : topics };
  const query = useContentPagesInfiniteQuery(hasScope ? queryArgs : skipToken);

  function openTopics() {
    setIsBrowsingAll(false);
    navigation.navigate('Topics');
  }

  function selectFormat(nextFormat: ContentFormat | undefined) {
    setFormat(nextFormat);
    // With no followed topic, the filter would have nothing to narrow.
    if (!hasScope && !isLoading) setIsBrowsingAll(true);
  }

  const emptyState = (
    <FeedEmptyState
      format={format}
      hasTopics={topics.length > 0}
      isBrowsingAll={isBrowsingAll}
      onClearFormat={() => setFormat(undefined)}
      onBrowseAll={() => setIsBrowsingAll(true)}
      onPickTopics={openTopics}
    />
  );
  const hasList = hasScope || isLoading;
  return (
    <TabScreen
      title={t('tabs.Learn')}
      isScrollable={!hasList}
      headerAction={<Button variant="text" label={t('learn.feed.yourTopics')} onPress={openTopics} />}
      headerContent={
        <ChipRow>
          <Chip label={t('common.all')} isSelected={!format} onPress={() => selectFormat(undefined)} />
          {CONTENT_FORMATS.map((chipFormat) => (
            <Chip
              key={chipFormat}
              label={t(`learn.format.${chipFormat}.plural`)}
              isSelected={chipFormat === format}
              onPress={() => selectFormat(chipFormat)}
            />
          ))}
        </ChipRow>
      }
    >
      {hasList ? (
        <PagedList
          // A new filter starts at the top.
          key={JSON.stringify(queryArgs)}
          query={query}
          header={<ScopeHeader topicCount={topics.length} isBrowsingAll={isBrowsingAll} onChange={setIsBrowsingAll} />}
          getItemType={(_item, index) => (index === 0 ? 'featured' : 'row')}
          renderItem={(item, index) => <ContentCard item={item} isFeatured={index === 0} />}
          skeleton={<ContentCardsSkeleton />}
          emptyState={emptyState}
        />
      ) : (
        emptyState
      )}
    </TabScreen>
  );
}

type ScopeHeaderProps = { topicCount: number; isBrowsingAll: boolean; onChange: (isBrowsingAll: boolean) => void };

function ScopeHeader({ topicCount, isBrowsingAll, onChange }: ScopeHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.scope}>
      <Text variant="secondary" color="textSecondary" style={styles.scopeText}>
        {isBrowsingAll ? t('learn.feed.allScope') : t('learn.feed.followedScope', { count: topicCount })}
      </Text>
      {topicCount > 0 && (
        <Button
          variant="text"
          label={t(isBrowsingAll ? 'learn.feed.showFollowed' : 'learn.feed.browseAll')}
          onPress={() => onChange(!isBrowsingAll)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  scope: { minHeight: sizes.touchTarget, paddingTop: spacing.xs },
  scopeText: { flex: 1, paddingVertical: spacing.sm },
});
