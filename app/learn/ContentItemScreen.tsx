import { useTranslation } from 'react-i18next';

import { useGetContentItemQuery } from '@/api/generated/endpoints';
import { ContentView } from '@/components/content/ContentView';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radii } from '@/constants/theme';
import { useSharing } from '@/hooks/useSharing';
import type { ScreenProps } from '@/utils/routes';

export function ContentItemScreen({ route }: ScreenProps<'ContentItem'>) {
  const { t } = useTranslation();
  const { shareLink } = useSharing();
  const query = useGetContentItemQuery({ contentId: route.params.contentId });
  return (
    <QueryScreen query={query} title={t('tabs.Learn')} skeleton={<ContentItemSkeleton />}>
      {(item) => (
        <Screen
          title={t(`learn.format.${item.format}.singular`)}
          background="surface"
          onRefresh={query.refetch}
          headerAction={
            <IconButton
              icon="share-variant-outline"
              label={t('common.share')}
              onPress={() => shareLink(item.title, `content/${item.id}`)}
            />
          }
        >
          <ContentView
            // Answers, ticks and the current slide are indexes into the body, so they restart when it changes.
            key={JSON.stringify(item.body)}
            content={item}
          />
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
