import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useGetContentItemQuery } from '@/api/generated/endpoints';
import { ContentView } from '@/components/content/ContentView';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radii, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSharing } from '@/hooks/useSharing';
import type { ScreenProps } from '@/utils/routes';

export function ContentItemScreen({ route }: ScreenProps<'ContentItem'>) {
  const { t } = useTranslation();
  const { shareLink } = useSharing();
  const query = useGetContentItemQuery({ contentId: route.params.contentId });
  const refreshProps = usePullToRefresh(query.refetch);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <QueryScreen query={query} title={t('tabs.Learn')} skeleton={<ContentItemSkeleton />}>
      {(item) => (
        <Screen
          title={t(`learn.format.${item.format}.singular`)}
          background="surface"
          isScrollable={false}
          headerAction={
            <IconButton
              icon="share-variant-outline"
              label={t('common.share')}
              onPress={() => shareLink(item.title, `content/${item.id}`)}
            />
          }
        >
          <ScrollView
            ref={scrollView}
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={styles.content}
          >
            <ContentView
              // Answers, ticks and the current slide are indexes into the body, so they restart when it changes.
              key={JSON.stringify(item.body)}
              content={item}
              onScrollRequest={(offset) => scrollView.current?.scrollTo({ y: offset, animated: false })}
            />
          </ScrollView>
        </Screen>
      )}
    </QueryScreen>
  );
}

function ContentItemSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={220} radius={radii.card} />
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock width="85%" height={28} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
