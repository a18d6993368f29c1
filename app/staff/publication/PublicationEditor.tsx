import { type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { SubmitError } from '@/components/form/SubmitError';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stack } from '@/components/Stack';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { PublicationChip } from './PublicationChip';
import { type PublicationRequests, usePublication } from './usePublication';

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
  const hasLargeText = useHasLargeText();
  const publication = usePublication(form, record?.id, requests);
  const [previewInput, setPreviewInput] = useState<Input>();
  const isPublished = Boolean(record?.published_at);
  // Errors are shown beside their fields, so they end the preview.
  if (previewInput && Object.keys(form.formState.errors).length > 0) setPreviewInput(undefined);
  const showPreview = form.handleSubmit((input) => setPreviewInput(input));
  const secondaryActionProps = { isDisabled: publication.isPending, requiresNetwork: true };
  // With large text it follows the fields, because two stacked buttons and the keyboard would hide the form.
  const saveDraftButton = !isPublished && (
    <Button
      {...secondaryActionProps}
      variant="outline"
      label={t('learn.publication.action.saveDraft')}
      onPress={publication.saveChanges}
    />
  );

  return (
    <Screen
      // Each mode starts at the top.
      key={previewInput ? 'preview' : 'edit'}
      title={title}
      background="surface"
      headerAction={record && <PublicationChip publishedAt={record.published_at} />}
      headerContent={
        <SegmentedControl
          label={t('learn.publication.mode')}
          options={[
            { value: false, label: t('common.edit') },
            { value: true, label: t('learn.publication.preview') },
          ]}
          selectedValue={previewInput !== undefined}
          onSelect={(isPreview) => (isPreview ? showPreview() : setPreviewInput(undefined))}
        />
      }
      footer={
        <>
          <SubmitError control={form.control} mentionsFieldErrors />
          <ButtonRow>
            {!hasLargeText && saveDraftButton}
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
          <Stack gap="xl">
            <FormProvider {...form}>{children}</FormProvider>
          </Stack>
          {hasLargeText && saveDraftButton}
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
