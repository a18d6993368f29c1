import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MediaImage } from '@/components/MediaImage';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii } from '@/constants/theme';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useMediaUpload } from '@/hooks/useMediaUpload';

import type { FormDocument } from './documentsSchema';

type Props = { document: FormDocument; label: string; onUploaded: (key: string) => void; onRemove: () => void };

/** Shows a document's file and, until it has a key, uploads it. */
export function DocumentUploadRow({ document: { file, key, isPdf }, label, onUploaded, onRemove }: Props) {
  const { t } = useTranslation();
  const upload = useMediaUpload(key ? undefined : file, 'document', onUploaded);
  const hasFailed = upload.status === 'failed';

  function describeFile(): string {
    if (hasFailed) return getErrorMessage(upload.error);
    if (!key) return t(`sell.paperwork.documents.${upload.status === 'uploading' ? 'uploading' : 'waiting'}`);
    return isPdf ? (file?.name ?? t('sell.paperwork.documents.pdf')) : t('sell.paperwork.documents.photo');
  }

  return (
    <Row gap="md">
      <MediaImage
        mediaKey={isPdf ? null : key}
        isPrivate
        fallbackIcon={isPdf ? 'file-pdf-box' : 'image-outline'}
        style={styles.thumbnail}
      />
      <Stack gap="none" isFlexible>
        <Text variant="cardTitle">{label}</Text>
        <Text variant="secondary" color={hasFailed ? 'error' : 'textSecondary'} aria-live="polite">
          {describeFile()}
        </Text>
      </Stack>
      {hasFailed && <IconButton icon="refresh" label={t('common.retry')} onPress={upload.retry} />}
      <IconButton icon="close" label={t('common.removeItem', { item: label })} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 54, borderRadius: radii.tile },
});
