import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useListSavedSearchesQuery, useSaveSearchMutation } from '@/api/generated/endpoints';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsSignedIn, useRequireSignIn } from '@/hooks/useSession';

import { buildCriteria, isSameSearch, type VehicleSearch } from './searchCriteria';

/** Returns whether `search` has an alert, and the actions of the buttons that offer and manage one. */
export function useSearchAlert(search: VehicleSearch) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const requireSignIn = useRequireSignIn();
  const { currentData: savedSearches } = useListSavedSearchesQuery(undefined, { skip: !useIsSignedIn() });
  const [saveSearch, { isLoading: isSaving }] = useSaveSearchMutation();

  async function enableAlert() {
    void impactAsync(ImpactFeedbackStyle.Light);
    const { error } = await saveSearch({ savedSearchCreate: buildCriteria(search) });
    showToast(error ? getErrorMessage(error) : t('shop.alerts.saved'));
  }

  return {
    isEnabled: savedSearches?.some((each) => each.is_alert_enabled && isSameSearch(each, search)) ?? false,
    isSaving,
    enableAlert: () => requireSignIn(enableAlert),
    manageAlerts: () => navigation.navigate('SavedSearches'),
  };
}
