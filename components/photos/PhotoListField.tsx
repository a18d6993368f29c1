import { randomUUID } from 'expo-crypto';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaPurpose } from '@/api/generated/endpoints';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';

import type { FormPhoto } from './photoSchema';
import { AddPhotoTile, PhotoTile } from './PhotoTile';

type Props = { name: string; label: string; hint?: string; purpose: MediaPurpose; maxCount: number };

/** Adds, uploads, reorders and removes the photos of a `photoKeysSchema` field, inside a `FormProvider`. */
export function PhotoListField({ name, label, hint, purpose, maxCount }: Props) {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name, disabled: false });
  const pickPhotos = usePhotoPicker();
  const photos: FormPhoto[] = field.value;

  // Uploads finish in any order, so each change starts from the form's latest value.
  function updatePhotos(update: (currentPhotos: FormPhoto[]) => FormPhoto[]) {
    field.onChange(update(getValues(name)));
  }

  async function addPhotos() {
    const files = await pickPhotos(maxCount - photos.length);
    updatePhotos((current) => [...current, ...files.map((file) => ({ id: randomUUID(), file }))]);
  }

  function movePhoto(photo: FormPhoto, toIndex: number) {
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);
    field.onChange([...otherPhotos.slice(0, toIndex), photo, ...otherPhotos.slice(toIndex)]);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={styles.grid}>
        {photos.map((photo, index) => {
          const photoLabel = t('photos.numbered', { position: index + 1 });
          return (
            <View key={photo.id} style={styles.cell}>
              <PhotoTile
                photo={photo}
                label={photoLabel}
                purpose={purpose}
                onUploaded={(key) =>
                  updatePhotos((current) => current.map((each) => (each.id === photo.id ? { ...each, key } : each)))
                }
                onRemove={() => updatePhotos((current) => current.filter(({ id }) => id !== photo.id))}
              />
              {photos.length > 1 && (
                <Row style={styles.orderControls}>
                  <IconButton
                    icon="arrow-left"
                    fill="transparent"
                    label={t('photos.moveEarlier', { label: photoLabel })}
                    isDisabled={index === 0}
                    onPress={() => movePhoto(photo, index - 1)}
                  />
                  <Text variant="secondaryStrong">{index + 1}</Text>
                  <IconButton
                    icon="arrow-right"
                    fill="transparent"
                    label={t('photos.moveLater', { label: photoLabel })}
                    isDisabled={index === photos.length - 1}
                    onPress={() => movePhoto(photo, index + 1)}
                  />
                </Row>
              )}
            </View>
          );
        })}
        {photos.length < maxCount && (
          <View style={styles.cell}>
            <AddPhotoTile label={t('photos.add', { count: maxCount })} onPress={addPhotos} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  cell: { width: '48%' },
  orderControls: { justifyContent: 'space-between' },
});
