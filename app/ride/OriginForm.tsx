import { zodResolver } from '@hookform/resolvers/zod';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { useDevice } from '@/device';
import { useAppDispatch } from '@/store/hooks';
import { deviceLocationSelected, zipEntered } from '@/store/rideSlice';
import { knownZipSchema } from '@/utils/knownZipSchema';

import { useDevicePositionQuery } from './deviceLocation';

const zipFormSchema = z.object({ zip: knownZipSchema });

type LocationFailure = 'denied' | 'blocked' | 'unavailable';

/** Sets the origin from the device's location or from a ZIP. */
export function OriginForm({ initialZip = '', onDone }: { initialZip?: string; onDone?: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useDevice();
  const positionQuery = useDevicePositionQuery();
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const form = useForm({ resolver: zodResolver(zipFormSchema), defaultValues: { zip: initialZip } });

  async function selectDeviceLocation() {
    setFailure(null);
    const permission = await location.requestPermission();
    if (permission !== 'granted') return setFailure(permission === 'blocked' ? 'blocked' : 'denied');
    if (!(await positionQuery.refetch()).data) return setFailure('unavailable');
    dispatch(deviceLocationSelected());
    onDone?.();
  }

  const submitZip = form.handleSubmit(({ zip }) => {
    dispatch(zipEntered({ zip, isPreferred: Boolean(positionQuery.data) }));
    onDone?.();
  });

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
        control={form.control}
        name="zip"
        label={t('ride.origin.zip')}
        autoComplete="postal-code"
        inputMode="numeric"
        enterKeyHint="search"
        onSubmitEditing={() => submitZip()}
      />
      <Button label={t('ride.origin.searchZip')} onPress={submitZip} />
    </Stack>
  );
}
