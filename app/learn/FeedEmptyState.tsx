import { useTranslation } from 'react-i18next';

import type { ContentFormat } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { CONTENT_FORMAT_ICONS } from '@/components/content/contentFormats';
import { EmptyState } from '@/components/EmptyState';

type Props = {
  format: ContentFormat | undefined;
  hasTopics: boolean;
  isBrowsingAll: boolean;
  onClearFormat: () => void;
  onBrowseAll: () => void;
  onPickTopics: () => void;
};

function getCause({ format, hasTopics, isBrowsingAll }: Props) {
  if (!hasTopics && !isBrowsingAll) return 'noTopics';
  if (format) return 'emptyFormat';
  return isBrowsingAll ? 'empty' : 'emptyTopics';
}

export function FeedEmptyState(props: Props) {
  const { format, isBrowsingAll, onClearFormat, onBrowseAll, onPickTopics } = props;
  const { t } = useTranslation();
  const cause = getCause(props);
  return (
    <EmptyState
      icon={format ? CONTENT_FORMAT_ICONS[format] : 'book-open-page-variant-outline'}
      title={t(`learn.feed.${cause}.title`)}
      message={t(`learn.feed.${cause}.message`)}
    >
      {cause === 'emptyFormat' ? (
        <Button label={t('learn.feed.showAllFormats')} onPress={onClearFormat} />
      ) : (
        !isBrowsingAll && <Button label={t('learn.feed.pickTopics')} onPress={onPickTopics} />
      )}
      {!isBrowsingAll && <Button variant="outline" label={t('learn.feed.browseAll')} onPress={onBrowseAll} />}
    </EmptyState>
  );
}
