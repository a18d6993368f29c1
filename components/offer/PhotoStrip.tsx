import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';

type Props = { photoKeys: string[]; columnCount?: 2 | 4 };

/** Private thumbnails, each of which opens the full-size viewer. */
export function PhotoStrip({ photoKeys, columnCount = 4 }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {photoKeys.map((photoKey, index) => (
        <Touchable
          key={photoKey}
          aria-label={t('photos.open', { position: index + 1, total: photoKeys.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index, isPrivate: true })}
          style={{ width: `${100 / columnCount}%` }}
        >
          <MediaImage mediaKey={photoKey} isPrivate style={styles.photo} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  photo: { margin: spacing.xs, aspectRatio: 4 / 3, borderRadius: radii.tile },
});
