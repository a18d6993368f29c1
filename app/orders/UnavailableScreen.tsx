import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

/** Replaces a form whose action the order no longer allows. */
export function UnavailableScreen({ orderId, form }: { orderId: string; form: 'deposit' | 'refund' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t(`orders.${form}.title`)}>
      <EmptyState
        icon="information-outline"
        title={t(`orders.${form}.unavailable.title`)}
        message={t(`orders.${form}.unavailable.message`)}
      >
        <Button
          label={t('orders.action.backToOrder')}
          onPress={() => navigation.dispatch(StackActions.popTo('Order', { orderId }))}
        />
      </EmptyState>
    </Screen>
  );
}
