import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { useDevice } from '@/device';
import { useAppDispatch } from '@/store/hooks';
import { deviceLocationSelected } from '@/store/rideSlice';

import { useDevicePositionQuery } from './deviceLocation';
import type { ZipOriginForm } from './useZipOriginForm';

type LocationFailure = 'denied' | 'blocked' | 'unavailable';

type Props = { zipForm: ZipOriginForm; onLocated?: () => void };

/** The two ways to set the origin: the device's location and a ZIP. */
export function OriginFields({ zipForm, onLocated }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useDevice();
  const positionQuery = useDevicePositionQuery();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function selectDeviceLocation() {
    setFailure(null);
    const permission = await location.requestPermission();
    if (permission !== 'granted') return setFailure(permission === 'blocked' ? 'blocked' : 'denied');
    if (!(await positionQuery.refetch()).data) return setFailure('unavailable');
    dispatch(deviceLocationSelected());
    onLocated?.();
  }

  return (
    <Stack gap="lg">
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label={t('ride.origin.useLocation')}
        isLoading={positionQuery.isFetching}
        onPress={selectDeviceLocation}
      />
      {failure && (
        <Notice
          tone="primary"
          message={t(`ride.origin.${failure}`)}
          action={
            failure === 'blocked' && <Button variant="text" label={t('common.openSettings')} onPress={openSettings} />
          }
        />
      )}
      <TextField
        control={zipForm.control}
        name="zip"
        label={t('ride.origin.zip')}
        placeholder={t('ride.origin.zipExample')}
        autoComplete="postal-code"
        inputMode="numeric"
        enterKeyHint="search"
        onSubmitEditing={() => zipForm.submitZip()}
      />
    </Stack>
  );
}
