import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/StatusChip';

export function PublicationChip({ publishedAt }: { publishedAt: string | null }) {
  const { t } = useTranslation();
  return publishedAt ? (
    <StatusChip label={t('learn.publication.status.published')} tone="success" />
  ) : (
    <StatusChip label={t('learn.publication.status.draft')} tone="info" />
  );
}
