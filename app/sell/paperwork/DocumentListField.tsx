import { randomUUID } from 'expo-crypto';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Field } from '@/components/form/Field';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/device';
import type { LocalFile } from '@/device/files';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';

import type { FormDocument } from './documentsSchema';
import { DocumentUploadRow } from './DocumentUploadRow';

type Props = { name: string; label: string; hint: string; maxCount: number };

/** Adds, uploads and removes the photos and PDFs of one document, inside a `FormProvider`. */
export function DocumentListField({ name, label, hint, maxCount }: Props) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const pickPhotos = usePhotoPicker();
  const documents: FormDocument[] = field.value;

  // Uploads finish in any order, so each change starts from the form's latest value.
  function updateDocuments(update: (current: FormDocument[]) => FormDocument[]) {
    field.onChange(update(getValues(name)));
  }

  function addFiles(newFiles: LocalFile[], { isPdf }: { isPdf: boolean }) {
    updateDocuments((current) => [...current, ...newFiles.map((file) => ({ id: randomUUID(), file, isPdf }))]);
  }

  async function addPhotos() {
    addFiles(await pickPhotos(maxCount - documents.length), { isPdf: false });
  }

  async function addPdf() {
    const file = await files.pick(['application/pdf']);
    if (file) addFiles([file], { isPdf: true });
  }

  return (
    <Field errorMessage={fieldState.error?.message}>
      <Stack role="group" aria-label={label}>
        <Stack gap="none">
          <Text variant="sectionTitle" role="heading">
            {label}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {hint}
          </Text>
        </Stack>
        {documents.map((document, index) => (
          <DocumentUploadRow
            key={document.id}
            document={document}
            label={
              documents.length > 1
                ? t('sell.paperwork.documents.numbered', { document: label, position: index + 1 })
                : label
            }
            onUploaded={(key) =>
              updateDocuments((current) => current.map((each) => (each.id === document.id ? { ...each, key } : each)))
            }
            onRemove={() => updateDocuments((current) => current.filter(({ id }) => id !== document.id))}
          />
        ))}
        {documents.length < maxCount && (
          <ButtonRow>
            <Button
              variant="outline"
              icon="camera-outline"
              label={t('sell.paperwork.documents.addPhoto')}
              onPress={addPhotos}
              style={styles.button}
            />
            <Button
              variant="outline"
              icon="paperclip"
              label={t('sell.paperwork.documents.addPdf')}
              onPress={addPdf}
              style={styles.button}
            />
          </ButtonRow>
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});
