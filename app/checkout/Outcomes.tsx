import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DepositPayment } from '@/components/payment/DepositPayment';
import { Screen } from '@/components/Screen';
import { useStepBack } from '@/hooks/useStepBack';

import { useCachedVehicle } from './useCachedVehicle';
import { VehicleRow } from './VehicleRow';

export const UNAVAILABLE_CODES = ['vehicle_reserved', 'vehicle_unavailable'] as const;

export function UnavailableVehicle({
  code,
  vehicleId,
}: {
  code: (typeof UNAVAILABLE_CODES)[number];
  vehicleId: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicle = useCachedVehicle(vehicleId);
  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <Button
          label={t('checkout.unavailable.keepShopping')}
          onPress={() => navigation.dispatch(StackActions.popTo('Home', { screen: 'Shop' }))}
        />
      }
    >
      {vehicle && <VehicleRow vehicle={vehicle} priceCents={vehicle.price_cents} />}
      <EmptyState
        icon={code === 'vehicle_reserved' ? 'timer-lock-outline' : 'tag-off-outline'}
        title={t(`checkout.unavailable.${code}.title`)}
        message={t(`checkout.unavailable.${code}.message`)}
      />
    </Screen>
  );
}

/** Offers only the same request again, because a changed one could not amend an order that went through. */
export function UnconfirmedOrder({ isRetrying, onRetry }: { isRetrying: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <Button label={t('checkout.unconfirmed.retry')} isLoading={isRetrying} requiresNetwork onPress={onRetry} />
      }
    >
      <EmptyState
        icon="cloud-question-outline"
        title={t('checkout.unconfirmed.title')}
        message={t('checkout.unconfirmed.message')}
      />
    </Screen>
  );
}

/** The order exists by now, so going back opens it rather than the steps that placed it. */
export function FailedDeposit(props: ComponentProps<typeof DepositPayment>) {
  useStepBack(props.onDone);
  return <DepositPayment {...props} />;
}
