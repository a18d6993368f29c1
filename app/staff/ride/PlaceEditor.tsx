import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type PlaceCategory,
  type PlaceDetail,
  useApplyPlaceActionMutation,
  useCreatePlaceMutation,
  useDeletePlaceMutation,
  useGetStaffPlaceQuery,
  useUpdatePlaceMutation,
} from '@/api/generated/endpoints';
import { ChipsField } from '@/components/form/ChipsField';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import { GUIDE_ICONS, PLACE_CATEGORIES } from '@/components/ride/guideKinds';
import { PlaceOverview } from '@/components/ride/GuideOverview';
import type { ScreenProps } from '@/utils/routes';

import { GuideFields } from './GuideFields';
import { buildPlaceValues, placeSchema } from './guideSchemas';
import { LocationFields } from './LocationFields';
import { RouteLineField } from './RouteLineField';
import { PublicationEditor } from '../publication/PublicationEditor';

export function NewPlaceScreen({ route }: ScreenProps<'StaffNewPlace'>) {
  return <PlaceEditor initialCategory={route.params.category} />;
}

export function EditPlaceScreen({ route }: ScreenProps<'StaffPlace'>) {
  const { t } = useTranslation();
  const query = useGetStaffPlaceQuery({ placeId: route.params.placeId });
  return (
    <QueryScreen query={query} title={t('ride.place')} skeleton={<FormSkeleton />}>
      {(place) => <PlaceEditor place={place} initialCategory={place.category} />}
    </QueryScreen>
  );
}

function PlaceEditor({ place, initialCategory }: { place?: PlaceDetail; initialCategory: PlaceCategory }) {
  const { t } = useTranslation();
  const [createPlace] = useCreatePlaceMutation();
  const [updatePlace] = useUpdatePlaceMutation();
  const [applyPlaceAction] = useApplyPlaceActionMutation();
  const [deletePlace] = useDeletePlaceMutation();
  const form = useForm({
    resolver: zodResolver(placeSchema),
    mode: 'onTouched',
    values: useMemo(() => buildPlaceValues(place, initialCategory), [place, initialCategory]),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const [category, routePoints, lengthMiles] = useWatch({
    control: form.control,
    name: ['category', 'route_points', 'length_miles'],
  });
  const isRoute = category === 'route';

  return (
    <PublicationEditor
      title={t(`ride.editor.${place ? 'edit' : 'add'}.${category}`)}
      form={form}
      record={place}
      requests={{
        createDraft: (placeInput) => createPlace({ placeInput }).unwrap(),
        updateRecord: (placeId, placeInput) => updatePlace({ placeId, placeInput }).unwrap(),
        applyAction: (placeId, action) => applyPlaceAction({ placeId, action }).unwrap(),
        deleteDraft: (placeId) => deletePlace({ placeId }).unwrap(),
      }}
      renderPreview={(input) => <PlaceOverview place={{ ...input, length_miles: isRoute ? lengthMiles : null }} />}
    >
      <GuideFields>
        <ChipsField
          control={form.control}
          name="category"
          label={t('ride.editor.type')}
          options={PLACE_CATEGORIES.map((value) => ({
            value,
            label: t(`ride.kind.${value}`),
            icon: GUIDE_ICONS[value],
          }))}
          onChange={() => form.clearErrors('route_points')}
        />
        {isRoute && <RouteLineField />}
        <LocationFields kind={category} routePoints={isRoute ? routePoints : null} />
      </GuideFields>
    </PublicationEditor>
  );
}
