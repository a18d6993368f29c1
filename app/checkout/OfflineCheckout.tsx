import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

import { useCachedVehicle } from './useCachedVehicle';
import { VehicleRow } from './VehicleRow';

/** Stands in for the steps until the server can price the purchase. */
export function OfflineCheckout({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const vehicle = useCachedVehicle(vehicleId);
  return (
    <Screen
      title={t('checkout.title')}
      footer={<Button icon="lock-outline" label={t('checkout.review.confirm')} isDisabled onPress={() => {}} />}
    >
      {vehicle && <VehicleRow vehicle={vehicle} priceCents={vehicle.price_cents} />}
      <EmptyState
        icon="cloud-off-outline"
        title={t('checkout.offline.title')}
        message={t('checkout.offline.message')}
      />
    </Screen>
  );
}
