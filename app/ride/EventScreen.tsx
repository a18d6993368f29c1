import { useTranslation } from 'react-i18next';

import { useGetEventQuery } from '@/api/generated/endpoints';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { EventOverview } from '@/components/ride/GuideOverview';
import type { ScreenProps } from '@/utils/routes';

import { GuideScreen } from './GuideScreen';
import { GuideSkeleton } from './GuideSkeleton';

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t } = useTranslation();
  const query = useGetEventQuery({ eventId: route.params.eventId });

  return (
    <QueryScreen query={query} title={t('ride.kind.event')} skeleton={<GuideSkeleton />}>
      {(event) => (
        <GuideScreen
          guide={event}
          kind="event"
          path={`events/${event.id}`}
          fileExport={event.has_ended ? undefined : 'ics'}
          onRefresh={query.refetch}
        >
          {(overviewProps) => (
            <>
              {event.has_ended && <Notice tone="primary" message={t('ride.eventEnded')} />}
              <EventOverview event={event} {...overviewProps} />
            </>
          )}
        </GuideScreen>
      )}
    </QueryScreen>
  );
}
