import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStaffContentPagesInfiniteQuery } from '@/api/content';
import type { PublicationStatus } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { CONTENT_FORMAT_ICONS, CONTENT_FORMATS, formatContentLabel } from '@/components/content/contentFormats';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import { useFeedback } from '@/hooks/useFeedback';
import type { ScreenProps } from '@/utils/routes';

import { PublicationChip } from '../publication/PublicationChip';
import { PublicationFilter } from '../publication/PublicationFilter';
import { useSearchQuery } from '../useSearchQuery';

export function ContentListScreen({ navigation }: ScreenProps<'StaffContent'>) {
  const { t } = useTranslation();
  const { choose } = useFeedback();
  const { typedQuery, setTypedQuery, searchQuery } = useSearchQuery();
  const [status, setStatus] = useState<PublicationStatus>();
  const query = useStaffContentPagesInfiniteQuery({ searchQuery, status });
  const emptyKey = searchQuery || status ? 'noMatch' : 'empty';

  async function startItem() {
    const format = await choose({
      title: t('learn.editor.chooseFormat'),
      choices: CONTENT_FORMATS.map((value) => ({
        value,
        label: t(`learn.format.${value}.singular`),
        icon: CONTENT_FORMAT_ICONS[value],
        variant: 'outline',
      })),
    });
    if (format) navigation.navigate('StaffNewContent', { format });
  }

  return (
    <Screen
      title={t('staff.sections.StaffContent.title')}
      isScrollable={false}
      headerContent={
        <>
          <SearchField label={t('learn.editor.search')} value={typedQuery} onChange={setTypedQuery} />
          <PublicationFilter status={status} onChange={setStatus} />
        </>
      }
      footer={<Button icon="plus" label={t('learn.editor.create')} onPress={startItem} />}
    >
      <PagedList
        query={query}
        renderItem={(item) => (
          <ThumbnailRow
            photoKey={item.cover_key}
            fallbackIcon={CONTENT_FORMAT_ICONS[item.format]}
            title={item.title}
            description={formatContentLabel(item)}
            status={<PublicationChip publishedAt={item.published_at} />}
            onPress={() => navigation.navigate('StaffContentItem', { contentId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="book-edit-outline"
            title={t(`learn.editor.${emptyKey}.title`)}
            message={t(`learn.editor.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
