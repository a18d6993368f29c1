import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStaffThreadPagesInfiniteQuery } from '@/api/messages';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';

import { ThreadRow } from './ThreadRow';

export function StaffInboxScreen() {
  const { t } = useTranslation();
  const [isUnanswered, setIsUnanswered] = useState(true);
  const query = useStaffThreadPagesInfiniteQuery({ isUnanswered });
  const emptyKey = isUnanswered ? 'noneUnanswered' : 'none';

  return (
    <Screen
      title={t('messages.title')}
      isScrollable={false}
      headerContent={
        <ChipRow>
          <Chip
            label={t('messages.staffInbox.unanswered')}
            isSelected={isUnanswered}
            onPress={() => setIsUnanswered(true)}
          />
          <Chip label={t('common.all')} isSelected={!isUnanswered} onPress={() => setIsUnanswered(false)} />
        </ChipRow>
      }
    >
      <PagedList
        query={query}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        emptyState={
          <EmptyState
            icon="message-check-outline"
            title={t(`messages.staffInbox.${emptyKey}.title`)}
            message={t(`messages.staffInbox.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
