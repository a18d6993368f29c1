import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import type { VehicleStatus } from '@/api/generated/endpoints';
import { useInventoryPagesInfiniteQuery } from '@/api/vehicles';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SEARCH_DEBOUNCE_MS, SearchField } from '@/components/SearchField';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import { formatCents } from '@/utils/money';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';
import { formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

import { InventoryStatusChip, VEHICLE_STATUSES } from './InventoryStatusChip';

export function InventoryScreen({ navigation }: ScreenProps<'StaffInventory'>) {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const [status, setStatus] = useState<VehicleStatus>();
  const [searchQuery] = useDebounce(typedQuery.trim(), SEARCH_DEBOUNCE_MS);
  const query = useInventoryPagesInfiniteQuery({ searchQuery, status });
  const emptyKey = searchQuery || status ? 'noMatch' : 'empty';

  return (
    <Screen
      title={t('staff.sections.StaffInventory.title')}
      isScrollable={false}
      headerContent={
        <>
          <SearchField label={t('staff.inventory.search')} value={typedQuery} onChange={setTypedQuery} />
          <ChipRow>
            <Chip label={t('common.all')} isSelected={!status} onPress={() => setStatus(undefined)} />
            {VEHICLE_STATUSES.map((each) => (
              <Chip
                key={each}
                label={t(`staff.inventory.status.${each}`)}
                isSelected={each === status}
                onPress={() => setStatus(each)}
              />
            ))}
          </ChipRow>
        </>
      }
      footer={
        <Button icon="plus" label={t('staff.inventory.add')} onPress={() => navigation.navigate('StaffNewVehicle')} />
      }
    >
      <PagedList
        query={query}
        renderItem={(vehicle) => (
          <ThumbnailRow
            photoKey={vehicle.photo_keys[0]}
            fallbackIcon={VEHICLE_TYPE_ICONS[vehicle.type]}
            title={formatVehicleTitle(vehicle)}
            description={joinDetails(formatCents(vehicle.price_cents), formatVehicleUsage(vehicle))}
            status={<InventoryStatusChip status={vehicle.status} />}
            onPress={() => navigation.navigate('StaffVehicle', { vehicleId: vehicle.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="garage-open-variant"
            title={t(`staff.inventory.${emptyKey}.title`)}
            message={t(`staff.inventory.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
