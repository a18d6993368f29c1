import type { RouteDefinitions } from '@/utils/routes';

import { SavedSearchesScreen } from './alerts/SavedSearchesScreen';
import { SavedSearchScreen } from './alerts/SavedSearchScreen';
import { FiltersScreen } from './filters/FiltersScreen';
import { SavedVehiclesScreen } from './SavedVehiclesScreen';
import { VehicleScreen } from './vehicle/VehicleScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Filters: undefined;
      Vehicle: { vehicleId: string };
      SavedVehicles: undefined;
      SavedSearches: undefined;
      SavedSearch: { savedSearchId: string };
    }
  }
}

export const shopRoutes: RouteDefinitions = {
  Filters: { component: FiltersScreen, options: { animation: 'slide_from_bottom' } },
  Vehicle: { component: VehicleScreen, path: 'vehicles/:vehicleId' },
  SavedVehicles: { component: SavedVehiclesScreen, path: 'saved', access: 'user' },
  SavedSearches: { component: SavedSearchesScreen, path: 'searches', access: 'user' },
  SavedSearch: { component: SavedSearchScreen, path: 'searches/:savedSearchId', access: 'user' },
};
