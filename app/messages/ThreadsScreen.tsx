import { useTranslation } from 'react-i18next';

import { useThreadPagesInfiniteQuery } from '@/api/messages';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { ThreadRow } from './ThreadRow';

export function ThreadsScreen({ navigation }: ScreenProps<'Threads'>) {
  const { t } = useTranslation();
  const query = useThreadPagesInfiniteQuery();
  return (
    <Screen title={t('messages.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        emptyState={
          <EmptyState
            icon="message-outline"
            title={t('messages.emptyList.title')}
            message={t('messages.emptyList.message')}
          >
            <Button label={t('messages.emptyList.action')} onPress={() => navigation.navigate('Orders')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
