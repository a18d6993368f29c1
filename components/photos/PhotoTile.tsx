import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import type { MediaPurpose } from '@/api/generated/endpoints';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useMediaUpload } from '@/hooks/useMediaUpload';

import type { FormPhoto } from './photoSchema';

const REMOVE_BUTTON_SCALE = 0.72;
// Scaling also shrinks the touch target, which this restores.
const REMOVE_BUTTON_HIT_SLOP = (sizes.touchTarget / REMOVE_BUTTON_SCALE - sizes.touchTarget) / 2;

type Props = {
  photo: FormPhoto;
  label: string;
  purpose: MediaPurpose;
  onUploaded: (key: string) => void;
  onRemove: () => void;
};

/** Shows a photo and, until it has a key, uploads it with progress and Retry. */
export function PhotoTile({ photo, label, purpose, onUploaded, onRemove }: Props) {
  const { t } = useTranslation();
  const upload = useMediaUpload(photo.key ? undefined : photo.file, purpose, onUploaded);

  return (
    <View style={styles.tile}>
      {photo.file ? (
        <Image source={photo.file.uri} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      ) : (
        <MediaImage
          mediaKey={photo.key}
          label={label}
          isPrivate={purpose === 'offer_photo' || purpose === 'document'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {upload.status === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar
            progress={upload.progress}
            color={colors.primary}
            aria-label={t('photos.uploading', { label })}
            style={styles.progressBar}
          />
        </View>
      )}
      {upload.status === 'failed' && (
        <Touchable onPress={upload.retry} style={styles.failure}>
          <Text variant="caption" color="textInverse" role="alert" numberOfLines={3}>
            {getErrorMessage(upload.error)}
          </Text>
          <Text variant="secondaryStrong" color="primary">
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label={t('common.removeItem', { item: label })}
        fill="surface"
        onPress={onRemove}
        hitSlop={REMOVE_BUTTON_HIT_SLOP}
        style={styles.remove}
      />
    </View>
  );
}

/** An empty tile that adds a photo. */
export function AddPhotoTile({
  label,
  icon = 'camera-plus-outline',
  onPress,
}: {
  label: string;
  icon?: IconName;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.tile, styles.empty]}>
      <Icon name={icon} size={32} color="textSecondary" />
      <Text variant="secondaryStrong" color="textSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.background },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  progress: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md, height: 6 },
  progressBar: { height: 6, borderRadius: radii.pill },
  failure: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  remove: { position: 'absolute', top: 0, right: 0, transform: [{ scale: REMOVE_BUTTON_SCALE }] },
});
