import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/IconButton';
import { MediaImage } from '@/components/MediaImage';
import { PhotoCounter } from '@/components/PhotoCounter';
import { colors, spacing } from '@/constants/theme';
import type { ScreenProps } from '@/utils/routes';

const MAX_ZOOM_SCALE = 5;

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { photoKeys, initialIndex = 0, isPrivate } = route.params;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Gallery
        data={photoKeys}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM_SCALE}
        onIndexChange={setIndex}
        renderItem={(photoKey, photoIndex) => (
          <MediaImage
            mediaKey={photoKey}
            size="full"
            contentFit="contain"
            isPrivate={isPrivate}
            label={t('photos.numbered', { position: photoIndex + 1 })}
            style={[styles.photo, { width, height }]}
          />
        )}
      />
      <IconButton
        icon="close"
        label={t('common.close')}
        fill="surface"
        onPress={navigation.goBack}
        style={[styles.close, { top: insets.top + spacing.sm }]}
      />
      <PhotoCounter
        index={index}
        photoCount={photoKeys.length}
        style={[styles.counter, { bottom: insets.bottom + spacing.xl }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoBackdrop },
  photo: { backgroundColor: colors.photoBackdrop },
  close: { position: 'absolute', left: spacing.lg },
  counter: { alignSelf: 'center' },
});
