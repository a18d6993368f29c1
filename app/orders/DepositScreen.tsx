import { useTranslation } from 'react-i18next';

import { useGetOrderQuery } from '@/api/generated/endpoints';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { DepositPayment } from '@/components/payment/DepositPayment';
import { QueryScreen } from '@/components/QueryScreen';
import type { ScreenProps } from '@/utils/routes';

import { UnavailableScreen } from './UnavailableScreen';

export function DepositScreen({ navigation, route }: ScreenProps<'OrderDeposit'>) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useGetOrderQuery({ orderId });

  return (
    <QueryScreen query={query} title={t('orders.deposit.title')} skeleton={<FormSkeleton fieldCount={3} />}>
      {(order) =>
        order.status === 'pending_payment' ? (
          <DepositPayment order={order} onDone={() => navigation.popTo('Order', { orderId })} />
        ) : (
          <UnavailableScreen orderId={orderId} form="deposit" />
        )
      }
    </QueryScreen>
  );
}
