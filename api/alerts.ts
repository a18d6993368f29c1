import { api } from './generated/endpoints';

// A switch moves at once, and moves back if its request fails.
const alertsApi = api.enhanceEndpoints({
  endpoints: {
    setSavedSearchAlert: {
      onQueryStarted({ savedSearchId, alertSetting }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData('listSavedSearches', undefined, (searches) => {
            const search = searches.find(({ id }) => id === savedSearchId);
            if (search) search.is_alert_enabled = alertSetting.is_enabled;
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
    setSavedVehicleAlert: {
      onQueryStarted({ kind, alertSetting }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData('getSavedVehicleAlerts', undefined, (settings) => {
            settings[kind] = alertSetting.is_enabled;
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
  },
});

export const { useSetSavedSearchAlertMutation, useSetSavedVehicleAlertMutation } = alertsApi;
