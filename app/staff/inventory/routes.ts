import type { VehicleStatus } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

import { InventoryScreen } from './InventoryScreen';
import { EditVehicleScreen, NewVehicleScreen } from './VehicleEditorScreens';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffInventory: { status?: VehicleStatus } | undefined;
      StaffNewVehicle: undefined;
      StaffVehicle: { vehicleId: string };
    }
  }
}

export const inventoryRoutes: RouteDefinitions = {
  StaffInventory: { component: InventoryScreen, path: 'staff/vehicles', access: 'staff' },
  StaffNewVehicle: { component: NewVehicleScreen, path: 'staff/vehicles/new', access: 'staff' },
  StaffVehicle: { component: EditVehicleScreen, path: 'staff/vehicles/:vehicleId', access: 'staff' },
};
