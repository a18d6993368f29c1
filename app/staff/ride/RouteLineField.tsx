import { useState, useTransition } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ImportedRoute } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { formatRouteLength } from '@/components/ride/guideText';
import { Stack } from '@/components/Stack';
import { useDevice } from '@/device';
import { useAppDispatch } from '@/store/hooks';
import { uploadFile } from '@/store/uploads';
import { convertToSegments } from '@/utils/geo';

import { formatCoordinates } from './coordinates';
import type { PlaceValues } from './guideSchemas';

// Neither iOS nor Android knows the MIME type of GPX, so a narrower filter would grey out the file.
const ANY_FILE_TYPE = '*/*';

/** Imports a route's line from a GPX file and moves the pin to its start, inside a `FormProvider`. */
export function RouteLineField() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const { control, setValue } = useFormContext<PlaceValues>();
  const { field, fieldState } = useController({ control, name: 'route_points' });
  const lengthMiles = useWatch({ control, name: 'length_miles' });
  const [outcome, setOutcome] = useState<{ strayPointCount?: number; error?: unknown }>({});
  const [isImporting, startImport] = useTransition();

  async function importRoute() {
    try {
      const file = await files.pick([ANY_FILE_TYPE]);
      if (!file) return;
      const route = await dispatch(uploadFile<ImportedRoute>('/staff/places/parse-gpx', file));
      const [start] = convertToSegments(route.route_points).flat();
      setValue('route_points', route.route_points, { shouldDirty: true, shouldValidate: true });
      setValue('length_miles', route.length_miles, { shouldDirty: true });
      if (start) setValue('coordinates', formatCoordinates(start), { shouldDirty: true, shouldValidate: true });
      setOutcome({ strayPointCount: route.stray_point_count });
    } catch (error) {
      setOutcome({ error });
    }
  }

  const segmentCount = field.value?.length ?? 0;
  return (
    <Field
      label={t('ride.editor.routeLine')}
      hint={field.value ? undefined : t('ride.editor.routeLineHint')}
      errorMessage={fieldState.error?.message}
    >
      <Stack>
        {lengthMiles !== null && (
          <InfoRow
            icon="road-variant"
            title={formatRouteLength(lengthMiles)}
            description={segmentCount === 1 ? t('ride.editor.oneSegment') : t('ride.editor.segments', { segmentCount })}
          />
        )}
        {Boolean(outcome.strayPointCount) && (
          <Notice message={t('ride.editor.strayPoints', { count: outcome.strayPointCount })} />
        )}
        <ErrorNotice error={outcome.error} />
        <Button
          variant="outline"
          icon="file-upload-outline"
          label={t(field.value ? 'ride.editor.replaceGpx' : 'ride.editor.importGpx')}
          isLoading={isImporting}
          requiresNetwork
          onPress={() => startImport(importRoute)}
        />
      </Stack>
    </Field>
  );
}
