import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import type { VehicleStatus } from '@/api/generated/endpoints';
import { useInventoryPagesInfiniteQuery } from '@/api/vehicles';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SEARCH_DEBOUNCE_MS, SearchField } from '@/components/SearchField';
import type { ScreenProps } from '@/utils/routes';

import { InventoryRow } from './InventoryRow';
import { VEHICLE_STATUSES } from './InventoryStatusChip';

export function InventoryScreen({ navigation, route }: ScreenProps<'StaffInventory'>) {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const status = route.params?.status;
  const selectStatus = (nextStatus?: VehicleStatus) => navigation.setParams({ status: nextStatus });
  const [searchQuery] = useDebounce(typedQuery.trim(), SEARCH_DEBOUNCE_MS);
  const query = useInventoryPagesInfiniteQuery({ searchQuery, status });
  const emptyKey = searchQuery || status ? 'noMatch' : 'empty';

  return (
    <Screen
      title={t('staff.sections.StaffInventory.title')}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="file-upload-outline"
          label={t('staff.sections.StaffImport.title')}
          onPress={() => navigation.navigate('StaffImport')}
        />
      }
      headerContent={
        <>
          <SearchField label={t('staff.inventory.search')} value={typedQuery} onChange={setTypedQuery} />
          <ChipRow>
            <Chip label={t('common.all')} isSelected={!status} onPress={() => selectStatus()} />
            {VEHICLE_STATUSES.map((each) => (
              <Chip
                key={each}
                label={t(`staff.inventory.status.${each}`)}
                isSelected={each === status}
                onPress={() => selectStatus(each)}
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
        renderItem={(vehicle) => <InventoryRow vehicle={vehicle} />}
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
