import { useTranslation } from 'react-i18next';

import type { VehicleStatus } from '@/api/generated/endpoints';
import { useInventoryPagesInfiniteQuery } from '@/api/vehicles';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import type { ScreenProps } from '@/utils/routes';

import { InventoryRow } from './InventoryRow';
import { VEHICLE_STATUSES } from './InventoryStatusChip';
import { FilterChips } from '../FilterChips';
import { useSearchQuery } from '../useSearchQuery';

export function InventoryScreen({ navigation, route }: ScreenProps<'StaffInventory'>) {
  const { t } = useTranslation();
  const { typedQuery, setTypedQuery, searchQuery } = useSearchQuery();
  const status = route.params?.status;
  const selectStatus = (nextStatus?: VehicleStatus) => navigation.setParams({ status: nextStatus });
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
          <FilterChips
            values={[undefined, ...VEHICLE_STATUSES]}
            selectedValue={status}
            getLabel={(value) => t(value ? `staff.inventory.status.${value}` : 'common.all')}
            onSelect={selectStatus}
          />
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
