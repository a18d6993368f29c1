import { useNavigation } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MediaImage } from '@/components/MediaImage';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { selectApiUrl } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';

import { PlayBadge } from './PlayBadge';

type Props = { videoId: string | null; coverKey: string | null | undefined };

/** Shows the cover until the reader presses Play, so that opening an item downloads no video. */
export function VideoPlayer({ videoId, coverKey }: Props) {
  const { t } = useTranslation();
  const apiUrl = useAppSelector(selectApiUrl);
  const [attemptCount, setAttemptCount] = useState(0);
  const startPlayback = () => setAttemptCount(attemptCount + 1);

  return (
    <View style={styles.frame}>
      {videoId && attemptCount > 0 ? (
        <Playback
          key={attemptCount}
          url={videoId.startsWith('/') ? `${apiUrl}${videoId}` : videoId}
          onRetry={startPlayback}
        />
      ) : (
        <Touchable aria-label={t('learn.video.play')} disabled={!videoId} onPress={startPlayback} style={styles.fill}>
          <MediaImage mediaKey={coverKey} size="full" style={styles.fill} />
          <PlayBadge />
        </Touchable>
      )}
    </View>
  );
}

function Playback({ url, onRetry }: { url: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    player.play();
    return navigation.addListener('blur', () => player.pause());
  }, [navigation, player]);

  if (status === 'error') {
    return (
      <Stack style={[styles.fill, styles.failure]}>
        <Text color="textInverse" align="center" role="alert">
          {t('learn.video.failed')}
        </Text>
        <Button label={t('common.retry')} onPress={onRetry} />
      </Stack>
    );
  }
  return (
    <>
      <VideoView player={player} fullscreenOptions={{ enable: true }} style={styles.fill} />
      {status === 'loading' && (
        <ActivityIndicator color={colors.textInverse} aria-label={t('common.loading')} style={styles.spinner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.photoBackdrop },
  fill: { width: '100%', height: '100%' },
  failure: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
