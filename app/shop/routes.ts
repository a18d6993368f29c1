import type { RouteDefinitions } from '@/utils/routes';

import { FiltersScreen } from './filters/FiltersScreen';
import { SavedVehiclesScreen } from './SavedVehiclesScreen';
import { VehicleScreen } from './vehicle/VehicleScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Filters: undefined;
      Vehicle: { vehicleId: string };
      SavedVehicles: undefined;
    }
  }
}

export const shopRoutes: RouteDefinitions = {
  Filters: { component: FiltersScreen, options: { animation: 'slide_from_bottom' } },
  Vehicle: { component: VehicleScreen, path: 'vehicles/:vehicleId' },
  SavedVehicles: { component: SavedVehiclesScreen, path: 'saved', access: 'user' },
};
