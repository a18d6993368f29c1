import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { radii } from '@/constants/theme';

type Props = { photoKeys: string[]; columnCount?: 2 | 4 };

/** Private thumbnails, each of which opens the full-size viewer. */
export function PhotoStrip({ photoKeys, columnCount = 4 }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row isWrapping>
      {photoKeys.map((photoKey, index) => (
        <Touchable
          key={photoKey}
          aria-label={t('photos.open', { position: index + 1, total: photoKeys.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index, isPrivate: true })}
          style={columnCount === 2 ? styles.half : styles.quarter}
        >
          <MediaImage mediaKey={photoKey} isPrivate style={styles.photo} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { width: '48.5%' },
  quarter: { width: '22.5%' },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.tile },
});
