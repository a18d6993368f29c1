import { useTranslation } from 'react-i18next';

import { useGetStaffContentItemQuery } from '@/api/generated/endpoints';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import type { ScreenProps } from '@/utils/routes';

import { ContentEditor } from './ContentEditor';

export function NewContentScreen({ route }: ScreenProps<'StaffNewContent'>) {
  return <ContentEditor format={route.params.format} />;
}

export function EditContentScreen({ route }: ScreenProps<'StaffContentItem'>) {
  const { t } = useTranslation();
  const query = useGetStaffContentItemQuery(route.params, { refetchOnMountOrArgChange: true });
  return (
    <QueryScreen query={query} title={t('learn.editor.loadingTitle')} skeleton={<FormSkeleton />}>
      {(item) => <ContentEditor format={item.format} item={item} />}
    </QueryScreen>
  );
}
