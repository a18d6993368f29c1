import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RADIUS_OPTIONS_MILES, radiusSelected, selectRideSettings } from '@/store/rideSlice';
import type { ScreenProps } from '@/utils/routes';

import { OriginFields } from './OriginFields';
import { useOrigin } from './useOrigin';
import { useZipOriginForm } from './useZipOriginForm';

export function AreaScreen({ navigation }: ScreenProps<'RideArea'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { radiusMiles } = useAppSelector(selectRideSettings);
  const { origin } = useOrigin();
  const zipForm = useZipOriginForm(origin?.zip ?? '', navigation.goBack);

  return (
    <Screen
      title={t('ride.area.title')}
      footer={<Button label={t('ride.area.apply')} onPress={zipForm.isDirty ? zipForm.submitZip : navigation.goBack} />}
    >
      <Card title={t('ride.area.radius')}>
        <SegmentedControl
          label={t('ride.area.radius')}
          options={RADIUS_OPTIONS_MILES.map((miles) => ({ value: miles, label: t('ride.area.miles', { miles }) }))}
          selectedValue={radiusMiles}
          onSelect={(miles) => dispatch(radiusSelected(miles))}
        />
      </Card>
      <Card title={t('ride.area.origin')}>
        <OriginFields zipForm={zipForm} onLocated={navigation.goBack} />
      </Card>
    </Screen>
  );
}
