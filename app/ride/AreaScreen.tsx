import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RADIUS_OPTIONS_MILES, radiusSelected, selectRideSettings } from '@/store/rideSlice';
import type { ScreenProps } from '@/utils/routes';

import { OriginForm } from './OriginForm';
import { useOrigin } from './useOrigin';

export function AreaScreen({ navigation }: ScreenProps<'RideArea'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { radiusMiles } = useAppSelector(selectRideSettings);
  const { origin } = useOrigin();

  return (
    <Screen title={t('ride.area.title')}>
      <Card title={t('ride.area.radius')}>
        <Row isWrapping role="radiogroup" aria-label={t('ride.area.radius')}>
          {RADIUS_OPTIONS_MILES.map((miles) => (
            <Chip
              key={miles}
              label={t('ride.area.miles', { miles })}
              isSelected={miles === radiusMiles}
              onPress={() => dispatch(radiusSelected(miles))}
            />
          ))}
        </Row>
      </Card>
      <Card title={t('ride.area.origin')}>
        <OriginForm initialZip={origin?.zip ?? ''} onDone={navigation.goBack} />
      </Card>
    </Screen>
  );
}
