import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';

import type { VehicleSummary } from '@/api/generated/endpoints';
import { MediaImage } from '@/components/MediaImage';
import { PhotoCounter } from '@/components/PhotoCounter';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import { CAROUSEL_PAN_RANGE } from '@/constants/gestures';
import { radii, spacing } from '@/constants/theme';

type Props = { vehicle: VehicleSummary; width: number; height: number };

export function PhotoCarousel({ vehicle: { photo_keys: photoKeys, type }, width, height }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);

  if (photoKeys.length === 0)
    return <MediaImage mediaKey={null} fallbackIcon={VEHICLE_TYPE_ICONS[type]} style={{ height }} />;
  return (
    <View>
      <Carousel
        data={photoKeys}
        loop={false}
        renderWindowSize={3}
        onSnapToItem={setCurrentIndex}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX(CAROUSEL_PAN_RANGE)}
        style={{ width, height }}
        renderItem={({ item: photoKey, index }) => (
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={t('photos.open', { position: index + 1, total: photoKeys.length })}
            onPress={() => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index })}
          >
            <MediaImage mediaKey={photoKey} size="full" style={{ width, height }} />
          </Pressable>
        )}
      />
      <PhotoCounter index={currentIndex} photoCount={photoKeys.length} style={styles.counter} />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { right: spacing.lg, bottom: radii.header + spacing.sm },
});
