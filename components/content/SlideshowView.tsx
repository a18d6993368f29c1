import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import type { Slide } from '@/api/generated/endpoints';
import { IconButton } from '@/components/IconButton';
import { MediaImage } from '@/components/MediaImage';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { CAROUSEL_PAN_RANGE } from '@/constants/gestures';
import { radii, spacing } from '@/constants/theme';

import { Prose } from './Prose';

const SLIDE_ASPECT_RATIO = 4 / 3;

export function SlideshowView({ slides }: { slides: Slide[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const carousel = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const width = useWindowDimensions().width - spacing.lg * 2;
  const slideSize = { width, height: width / SLIDE_ASPECT_RATIO };
  const slide = slides.at(currentIndex);
  if (!slide) return null;

  function showSlide(index: number) {
    setCurrentIndex(index);
    carousel.current?.scrollTo({ index, animated: true });
  }

  function openViewer(initialIndex: number) {
    navigation.navigate('PhotoViewer', { photoKeys: slides.map(({ image_key }) => image_key), initialIndex });
  }

  return (
    <Stack>
      <Carousel
        ref={carousel}
        data={slides}
        loop={false}
        renderWindowSize={3}
        onSnapToItem={setCurrentIndex}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX(CAROUSEL_PAN_RANGE)}
        style={[styles.carousel, slideSize]}
        renderItem={({ item, index }) => (
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={t('learn.zoomImage', { label: item.title })}
            onPress={() => openViewer(index)}
          >
            <MediaImage mediaKey={item.image_key} size="full" style={slideSize} />
          </Pressable>
        )}
      />
      <Row style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label={t('learn.slideshow.previous')}
          isDisabled={currentIndex === 0}
          onPress={() => showSlide(currentIndex - 1)}
        />
        <Text variant="secondaryStrong" color="textSecondary" aria-live="polite">
          {t('learn.slideshow.position', { position: currentIndex + 1, total: slides.length })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('learn.slideshow.next')}
          isDisabled={currentIndex === slides.length - 1}
          onPress={() => showSlide(currentIndex + 1)}
        />
      </Row>
      <Stack gap="xs">
        <Text variant="sectionTitle" role="heading">
          {slide.title}
        </Text>
        <Prose>{slide.caption}</Prose>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  carousel: { overflow: 'hidden', borderRadius: radii.card },
  controls: { justifyContent: 'space-between' },
});
