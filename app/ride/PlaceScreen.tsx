import { useTranslation } from 'react-i18next';

import { useGetPlaceQuery } from '@/api/generated/endpoints';
import { QueryScreen } from '@/components/QueryScreen';
import { PlaceOverview } from '@/components/ride/GuideOverview';
import type { ScreenProps } from '@/utils/routes';

import { GuideScreen } from './GuideScreen';
import { GuideSkeleton } from './GuideSkeleton';

export function PlaceScreen({ route }: ScreenProps<'Place'>) {
  const { t } = useTranslation();
  const query = useGetPlaceQuery({ placeId: route.params.placeId });

  return (
    <QueryScreen query={query} title={t('ride.place')} skeleton={<GuideSkeleton />}>
      {(place) => (
        <GuideScreen
          guide={place}
          kind={place.category}
          path={`places/${place.id}`}
          fileExport={place.route_points ? 'gpx' : undefined}
          onRefresh={query.refetch}
        >
          {(overviewProps) => <PlaceOverview place={place} {...overviewProps} />}
        </GuideScreen>
      )}
    </QueryScreen>
  );
}
