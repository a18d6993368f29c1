import type { VehicleStatus } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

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
  StaffInventory: {
    getComponent: () => require('./InventoryScreen').InventoryScreen,
    path: 'staff/vehicles',
    access: 'staff',
  },
  StaffNewVehicle: {
    getComponent: () => require('./VehicleEditorScreens').NewVehicleScreen,
    path: 'staff/vehicles/new',
    access: 'staff',
  },
  StaffVehicle: {
    getComponent: () => require('./VehicleEditorScreens').EditVehicleScreen,
    path: 'staff/vehicles/:vehicleId',
    access: 'staff',
  },
};
