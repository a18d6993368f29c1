import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { api, useListSavedVehicleIdsQuery, type VehicleSummary } from '@/api/generated/endpoints';
import { IconButton, type IconButtonProps } from '@/components/IconButton';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsSignedIn, useRequireSignIn } from '@/hooks/useSession';
import type { AppThunk } from '@/store';
import { useAppDispatch } from '@/store/hooks';
import { formatVehicleTitle } from '@/utils/vehicles';

/** Updates the heart at once, and restores it if the request fails. */
function setVehicleSaved(vehicleId: string, isSaved: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const patch = dispatch(
      api.util.updateQueryData('listSavedVehicleIds', undefined, (ids) =>
        isSaved ? [...ids, vehicleId] : ids.filter((id) => id !== vehicleId),
      ),
    );
    const endpoint = isSaved ? api.endpoints.saveVehicle : api.endpoints.unsaveVehicle;
    try {
      await dispatch(endpoint.initiate({ vehicleId }, { track: false })).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}

type Props = Pick<IconButtonProps, 'style' | 'fill'> & { vehicle: VehicleSummary };

export function SaveButton({ vehicle, style, fill = 'surface' }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const requireSignIn = useRequireSignIn();
  const { isSaved } = useListSavedVehicleIdsQuery(undefined, {
    skip: !useIsSignedIn(),
    selectFromResult: ({ currentData }) => ({ isSaved: currentData?.includes(vehicle.id) ?? false }),
  });

  function toggleSaved() {
    void impactAsync(ImpactFeedbackStyle.Light);
    dispatch(setVehicleSaved(vehicle.id, !isSaved)).catch((error) => showToast(getErrorMessage(error)));
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'error' : 'text'}
      fill={fill}
      label={t(isSaved ? 'shop.unsave' : 'shop.save', { title: formatVehicleTitle(vehicle) })}
      onPress={() => requireSignIn(toggleSaved)}
      style={style}
    />
  );
}
