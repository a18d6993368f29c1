import { useTranslation } from 'react-i18next';

import type { PublicationStatus } from '@/api/generated/endpoints';

import { Chip, ChipRow } from './Chip';

const STATUSES: PublicationStatus[] = ['published', 'draft'];

type Props = { status: PublicationStatus | undefined; onChange: (status: PublicationStatus | undefined) => void };

export function PublicationFilter({ status, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip label={t('common.all')} isSelected={!status} onPress={() => onChange(undefined)} />
      {STATUSES.map((each) => (
        <Chip
          key={each}
          label={t(`learn.publication.status.${each}`)}
          isSelected={each === status}
          onPress={() => onChange(each)}
        />
      ))}
    </ChipRow>
  );
}
