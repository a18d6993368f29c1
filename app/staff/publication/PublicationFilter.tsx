import { useTranslation } from 'react-i18next';

import type { PublicationStatus } from '@/api/generated/endpoints';

import { FilterChips } from '../FilterChips';

const STATUSES: PublicationStatus[] = ['published', 'draft'];

type Props = { status: PublicationStatus | undefined; onChange: (status: PublicationStatus | undefined) => void };

export function PublicationFilter({ status, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <FilterChips
      values={[undefined, ...STATUSES]}
      selectedValue={status}
      getLabel={(value) => t(value ? `learn.publication.status.${value}` : 'common.all')}
      onSelect={onChange}
    />
  );
}
