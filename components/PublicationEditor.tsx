import { type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type PublicationRequests, usePublication } from '@/hooks/usePublication';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import { SubmitError } from './form/SubmitError';
import { PublicationChip } from './PublicationChip';
import { Screen } from './Screen';
import { Row } from './Stack';

type Props<Values extends FieldValues, Input> = {
  title: string;
  form: UseFormReturn<Values, unknown, Input>;
  /** Undefined for a new record. */
  record: { id: string; published_at: string | null } | undefined;
  requests: PublicationRequests<Input>;
  /** Renders the form's valid, possibly unsaved, values as riders will see them. */
  renderPreview: (input: Input) => ReactNode;
  /** The fields, which are given a `FormProvider`. */
  children: ReactNode;
};

/** The screen on which staff draft, preview, publish and unpublish a content item, an event or a place. */
export function PublicationEditor<Values extends FieldValues, Input>({
  title,
  form,
  record,
  requests,
  renderPreview,
  children,
}: Props<Values, Input>) {
  const { t } = useTranslation();
  const publication = usePublication(form, record?.id, requests);
  const [previewInput, setPreviewInput] = useState<Input>();
  const isPublished = Boolean(record?.published_at);
  // Errors are shown beside their fields, so they end the preview.
  if (previewInput && Object.keys(form.formState.errors).length > 0) setPreviewInput(undefined);
  const secondaryActionProps = { isDisabled: publication.isPending, requiresNetwork: true };

  return (
    <Screen
      // Each mode starts at the top.
      key={previewInput ? 'preview' : 'edit'}
      title={title}
      background="surface"
      headerAction={record && <PublicationChip publishedAt={record.published_at} />}
      headerContent={
        <Row isWrapping role="radiogroup" style={styles.modes}>
          <Chip
            icon="pencil-outline"
            label={t('common.edit')}
            isSelected={!previewInput}
            onPress={() => setPreviewInput(undefined)}
          />
          <Chip
            icon="eye-outline"
            label={t('learn.publication.preview')}
            isSelected={Boolean(previewInput)}
            onPress={form.handleSubmit((input) => setPreviewInput(input))}
          />
        </Row>
      }
      footer={
        <>
          <SubmitError control={form.control} mentionsFieldErrors />
          <ButtonRow>
            {!isPublished && (
              <Button
                {...secondaryActionProps}
                variant="outline"
                label={t('learn.publication.action.saveDraft')}
                onPress={publication.saveChanges}
              />
            )}
            <Button
              label={t(isPublished ? 'common.saveChanges' : 'learn.publication.action.publish')}
              onPress={isPublished ? publication.saveChanges : publication.publishRecord}
              isLoading={publication.isPending}
              requiresNetwork
            />
          </ButtonRow>
        </>
      }
    >
      {previewInput ? (
        renderPreview(previewInput)
      ) : (
        <>
          <FormProvider {...form}>{children}</FormProvider>
          {publication.isSaved && (
            <Button
              {...secondaryActionProps}
              variant="dangerText"
              icon={isPublished ? 'eye-off-outline' : 'trash-can-outline'}
              label={t(isPublished ? 'learn.publication.action.unpublish' : 'learn.publication.action.delete')}
              onPress={isPublished ? publication.unpublishRecord : publication.deleteDraft}
            />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { justifyContent: 'center' },
});
