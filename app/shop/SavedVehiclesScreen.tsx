import { useTranslation } from 'react-i18next';

import { useSavedVehiclePagesInfiniteQuery } from '@/api/vehicles';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { VehicleList } from './VehicleList';

export function SavedVehiclesScreen({ navigation }: ScreenProps<'SavedVehicles'>) {
  const { t } = useTranslation();
  const query = useSavedVehiclePagesInfiniteQuery();
  return (
    <Screen
      title={t('shop.saved.title')}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="bell-cog-outline"
          label={t('shop.alerts.title')}
          onPress={() => navigation.navigate('SavedSearches')}
        />
      }
    >
      <VehicleList
        query={query}
        emptyState={
          <EmptyState icon="heart-outline" title={t('shop.saved.emptyTitle')} message={t('shop.saved.emptyMessage')}>
            <Button label={t('shop.browse')} onPress={() => navigation.popTo('Home', { screen: 'Shop' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
