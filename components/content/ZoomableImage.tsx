import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { Touchable } from '@/components/Touchable';
import { colors, radii } from '@/constants/theme';

const ASPECT_RATIO_BEFORE_LOAD = 4 / 3;

/** Shows a whole picture at its own aspect ratio, and opens it in the full-screen viewer. */
export function ZoomableImage({ imageKey, label }: { imageKey: string; label: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [aspectRatio, setAspectRatio] = useState(ASPECT_RATIO_BEFORE_LOAD);
  return (
    <Touchable
      aria-label={t('learn.zoomImage', { label })}
      onPress={() => navigation.navigate('PhotoViewer', { photoKeys: [imageKey] })}
    >
      <MediaImage
        mediaKey={imageKey}
        size="full"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.image, { aspectRatio }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.divider },
});
