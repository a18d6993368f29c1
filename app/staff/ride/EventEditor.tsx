import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type EventDetail,
  useApplyEventActionMutation,
  useCreateEventMutation,
  useDeleteEventMutation,
  useGetStaffEventQuery,
  useUpdateEventMutation,
} from '@/api/generated/endpoints';
import { ChipsField } from '@/components/form/ChipsField';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import { EVENT_KINDS } from '@/components/ride/guideKinds';
import { EventOverview } from '@/components/ride/GuideOverview';
import type { ScreenProps } from '@/utils/routes';

import { GuideFields } from './GuideFields';
import { buildEventValues, eventSchema } from './guideSchemas';
import { LocationFields } from './LocationFields';
import { ScheduleFields } from './ScheduleFields';
import { PublicationEditor } from '../publication/PublicationEditor';

export function NewEventScreen() {
  return <EventEditor />;
}

export function EditEventScreen({ route }: ScreenProps<'StaffEvent'>) {
  const { t } = useTranslation();
  const query = useGetStaffEventQuery({ eventId: route.params.eventId });
  return (
    <QueryScreen query={query} title={t('ride.editor.edit.event')} skeleton={<FormSkeleton />}>
      {(event) => <EventEditor event={event} />}
    </QueryScreen>
  );
}

function EventEditor({ event }: { event?: EventDetail }) {
  const { t } = useTranslation();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [applyEventAction] = useApplyEventActionMutation();
  const [deleteEvent] = useDeleteEventMutation();
  const form = useForm({
    resolver: zodResolver(eventSchema),
    mode: 'onTouched',
    values: useMemo(() => buildEventValues(event), [event]),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  return (
    <PublicationEditor
      title={t(event ? 'ride.editor.edit.event' : 'ride.editor.add.event')}
      form={form}
      record={event}
      requests={{
        createDraft: (eventInput) => createEvent({ eventInput }).unwrap(),
        updateRecord: (eventId, eventInput) => updateEvent({ eventId, eventInput }).unwrap(),
        applyAction: (eventId, action) => applyEventAction({ eventId, action }).unwrap(),
        deleteDraft: (eventId) => deleteEvent({ eventId }).unwrap(),
      }}
      renderPreview={(input) => (
        <EventOverview
          event={{
            ...input,
            local_starts_at: input.starts_at,
            local_ends_at: input.ends_at,
            time_zone_abbreviation: t(`ride.editor.timeZones.${input.time_zone}`),
          }}
        />
      )}
    >
      <GuideFields>
        <ChipsField
          control={form.control}
          name="kind"
          label={t('ride.editor.type')}
          options={EVENT_KINDS.map((value) => ({ value, label: t(`ride.eventKind.${value}`) }))}
        />
        <ScheduleFields />
        <LocationFields kind="event" />
      </GuideFields>
    </PublicationEditor>
  );
}
