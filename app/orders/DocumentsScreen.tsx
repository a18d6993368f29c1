import { useTranslation } from 'react-i18next';

import { useGetOrderQuery } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { countDocuments, DocumentRows } from '@/components/order/DocumentRows';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import type { ScreenProps } from '@/utils/routes';

export function DocumentsScreen({ route }: ScreenProps<'OrderDocuments'>) {
  const { t } = useTranslation();
  const query = useGetOrderQuery({ orderId: route.params.orderId });
  const title = t('orders.documents.title');

  return (
    <QueryScreen query={query} title={title} skeleton={<RowsSkeleton rowCount={3} />}>
      {(order) => (
        <Screen title={title} onRefresh={query.refetch}>
          {countDocuments(order) > 0 ? (
            <Card>
              <DocumentRows order={order} />
            </Card>
          ) : (
            <EmptyState
              icon="file-document-outline"
              title={t('orders.documents.empty.title')}
              message={t('orders.documents.empty.message')}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
