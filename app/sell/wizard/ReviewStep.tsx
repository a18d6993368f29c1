import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice, Notice } from '@/components/Notice';
import { HistoryFacts, IdentityFacts, UsageFacts } from '@/components/offer/OfferFacts';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii } from '@/constants/theme';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useRequireSignIn } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftValuesChanged, selectSellDraft } from '@/store/sellDraftSlice';
import { formatVehicleTitle } from '@/utils/vehicles';

import { KIND_ICONS } from '../KindTile';
import { OpenOfferNotice } from './OpenOfferNotice';
import { formatSlotLabel } from './photoSlots';
import { requestSchema } from './schemas';
import type { WizardStepName } from './steps';
import { StepScreen } from './StepScreen';
import { type Submission, useSubmitDraft } from './useSubmitDraft';
import { useWizardSteps } from './useWizardSteps';

export function ReviewStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { submission, submitDraft } = useSubmitDraft();
  const { values, photos } = useAppSelector(selectSellDraft);
  // The only way here is through each earlier step, which has checked its own fields.
  const fields = requestSchema.parse(values);
  const uploadingPhoto = submission.status === 'sending' ? submission.photo : undefined;
  const uploadedCount = photos.filter((photo) => photo.key).length;

  return (
    <StepScreen
      heading={t('sell.wizard.review.heading')}
      introduction={t('sell.wizard.review.introduction')}
      footer={
        <>
          <SubmissionError submission={submission} />
          <Button
            label={
              uploadingPhoto
                ? t('sell.wizard.review.uploading', { uploadedCount, total: photos.length })
                : t('sell.wizard.review.submit')
            }
            onPress={() => requireSignIn(() => submitDraft(fields, photos))}
            isLoading={submission.status === 'sending'}
            requiresNetwork
          />
        </>
      }
    >
      <Row isWrapping role="radiogroup" aria-label={t('sell.title')}>
        {(['sell', 'trade'] as const).map((kind) => (
          <Chip
            key={kind}
            icon={KIND_ICONS[kind]}
            label={t(`sell.kind.${kind}.verb`)}
            isSelected={kind === fields.kind}
            onPress={() => dispatch(draftValuesChanged({ kind }))}
          />
        ))}
      </Row>
      <ReviewSection step="details" title={formatVehicleTitle(fields)}>
        <UsageFacts offer={fields} />
      </ReviewSection>
      <ReviewSection step="photos" title={t('sell.wizard.review.photos', { count: photos.length })}>
        <Row isWrapping>
          {photos.map(({ id, file, slotIndex }) => (
            <Image key={id} source={file.uri} accessibilityLabel={formatSlotLabel(slotIndex)} style={styles.photo} />
          ))}
        </Row>
      </ReviewSection>
      <ReviewSection step="vin" title={t('sell.wizard.review.identity')}>
        <IdentityFacts offer={fields} />
      </ReviewSection>
      <ReviewSection step="history" title={t('sell.wizard.review.history')}>
        <HistoryFacts offer={fields} />
      </ReviewSection>
    </StepScreen>
  );
}

function ReviewSection({ step, title, children }: { step: WizardStepName; title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { openStep } = useWizardSteps();
  return (
    <Stack gap="sm">
      <Divider />
      <Row>
        <Text variant="cardTitle" role="heading" style={styles.sectionTitle}>
          {title}
        </Text>
        <IconButton
          icon="pencil-outline"
          color="primaryText"
          fill="transparent"
          label={t('sell.wizard.review.edit', { section: title })}
          onPress={() => openStep(step)}
        />
      </Row>
      {children}
    </Stack>
  );
}

function SubmissionError({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  if (submission.status !== 'failed') return null;
  const { error, photo } = submission;
  if (hasErrorCode(error, 'offer_already_open')) return <OpenOfferNotice offerId={String(error.details.offer_id)} />;
  if (!photo) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="error"
      message={t('sell.wizard.review.photoFailed', {
        label: formatSlotLabel(photo.slotIndex),
        reason: getErrorMessage(error),
      })}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { flex: 1 },
  photo: { width: '22.5%', aspectRatio: 4 / 3, borderRadius: radii.tile },
});
