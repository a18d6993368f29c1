import { useTranslation } from 'react-i18next';

import { useGetInventoryVehicleQuery } from '@/api/generated/endpoints';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import type { ScreenProps } from '@/utils/routes';

import { VehicleEditor } from './VehicleEditor';

export function NewVehicleScreen() {
  return <VehicleEditor />;
}

export function EditVehicleScreen({ route }: ScreenProps<'StaffVehicle'>) {
  const { t } = useTranslation();
  const query = useGetInventoryVehicleQuery(route.params, { refetchOnMountOrArgChange: true });
  return (
    <QueryScreen query={query} title={t('staff.inventory.edit')} skeleton={<FormSkeleton />}>
      {(vehicle) => <VehicleEditor vehicle={vehicle} />}
    </QueryScreen>
  );
}
