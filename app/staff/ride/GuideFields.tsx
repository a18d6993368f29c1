import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { PhotoListField } from '@/components/photos/PhotoListField';

import type { GuideValues } from './guideSchemas';

/** The title, description and photo of an event or a place, around the `children` that differ between them. */
export function GuideFields({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { control } = useFormContext<GuideValues>();
  return (
    <>
      <TextField control={control} name="title" label={t('ride.editor.title')} autoCapitalize="words" />
      {children}
      <TextField
        control={control}
        name="description"
        label={t('ride.editor.description')}
        hint={t('ride.editor.descriptionHint')}
        multiline
      />
      <PhotoListField name="photos" label={t('ride.editor.photo')} purpose="place_image" maxCount={1} />
    </>
  );
}
