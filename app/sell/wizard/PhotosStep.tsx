import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { AddPhotoTile, PhotoTile } from '@/components/photos/PhotoTile';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useFeedback } from '@/hooks/useFeedback';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type DraftPhoto, draftPhotoRemoved, draftPhotoUploaded, selectSellDraft } from '@/store/sellDraftSlice';

import { addDraftPhotos } from './draftThunks';
import { formatSlotLabel, GUIDED_SLOTS, MAX_PHOTO_COUNT, MIN_PHOTO_COUNT } from './photoSlots';
import { StepScreen } from './StepScreen';
import { useWizardSteps } from './useWizardSteps';

export function PhotosStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pickPhotos = usePhotoPicker();
  const { showToast } = useFeedback();
  const { openNextStep } = useWizardSteps();
  const { photos } = useAppSelector(selectSellDraft);
  const missingCount = MIN_PHOTO_COUNT - photos.length;
  const extraPhotos = photos.filter(({ slotIndex }) => slotIndex >= GUIDED_SLOTS.length);

  async function addPhotos(slotIndex: number) {
    const files = await pickPhotos(MAX_PHOTO_COUNT - photos.length);
    await dispatch(addDraftPhotos(files, slotIndex)).catch(() => showToast(t('sell.wizard.photos.saveFailed')));
  }

  return (
    <StepScreen
      heading={t('sell.wizard.photos.heading', { minimum: MIN_PHOTO_COUNT, maximum: MAX_PHOTO_COUNT })}
      introduction={t('sell.wizard.photos.introduction')}
      footer={
        <Button
          label={missingCount > 0 ? t('sell.wizard.photos.missing', { count: missingCount }) : t('common.continue')}
          onPress={openNextStep}
          isDisabled={missingCount > 0}
        />
      }
    >
      <View style={styles.grid}>
        {GUIDED_SLOTS.map(({ name, icon }, slotIndex) => {
          const photo = photos.find((each) => each.slotIndex === slotIndex);
          return photo ? (
            <DraftPhotoCell key={photo.id} photo={photo} />
          ) : (
            <View key={name} style={styles.cell}>
              <AddPhotoTile icon={icon} label={formatSlotLabel(slotIndex)} onPress={() => addPhotos(slotIndex)} />
            </View>
          );
        })}
        {extraPhotos.map((photo) => (
          <DraftPhotoCell key={photo.id} photo={photo} />
        ))}
        {extraPhotos.length < MAX_PHOTO_COUNT - GUIDED_SLOTS.length && (
          <View style={styles.cell}>
            <AddPhotoTile
              icon="plus"
              label={t('sell.wizard.photos.addMore')}
              onPress={() => addPhotos(GUIDED_SLOTS.length)}
            />
          </View>
        )}
      </View>
    </StepScreen>
  );
}

function DraftPhotoCell({ photo }: { photo: DraftPhoto }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const label = formatSlotLabel(photo.slotIndex);
  return (
    <View style={styles.cell}>
      <PhotoTile
        photo={photo}
        label={label}
        purpose="offer_photo"
        onUploaded={(key) => dispatch(draftPhotoUploaded({ id: photo.id, key }))}
        onRemove={() => dispatch(draftPhotoRemoved(photo.id))}
      />
      <Text variant="secondaryStrong">{label}</Text>
      {photo.key && (
        <View style={hasLargeText ? styles.inlineBadge : styles.overlayBadge}>
          <StatusChip tone="success" icon="check" label={t('sell.wizard.photos.uploaded')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  cell: { width: '48%', gap: spacing.xs },
  inlineBadge: { alignSelf: 'flex-start' },
  overlayBadge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
