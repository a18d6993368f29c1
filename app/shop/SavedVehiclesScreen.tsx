import { useTranslation } from 'react-i18next';

import { useSavedVehiclePagesInfiniteQuery } from '@/api/vehicles';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { VehicleCard, VehicleCardsSkeleton } from './VehicleCard';

export function SavedVehiclesScreen({ navigation }: ScreenProps<'SavedVehicles'>) {
  const { t } = useTranslation();
  const query = useSavedVehiclePagesInfiniteQuery();
  return (
    <Screen title={t('shop.saved.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(vehicle) => <VehicleCard vehicle={vehicle} />}
        skeleton={<VehicleCardsSkeleton />}
        emptyState={
          <EmptyState icon="heart-outline" title={t('shop.saved.emptyTitle')} message={t('shop.saved.emptyMessage')}>
            <Button label={t('shop.browse')} onPress={() => navigation.popTo('Home', { screen: 'Shop' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
