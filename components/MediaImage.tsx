import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Rendition } from '@/api/generated/endpoints';
import { buildAuthorizationHeader } from '@/api/httpClient';
import type { IconName } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { selectApiUrl } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/sessionSlice';

import { Icon } from './Icon';

const FADE_IN_MS = 150;

type Props = Pick<ViewProps, 'style'> &
  Pick<ImageProps, 'contentFit'> & {
    /** Without a key, the fallback icon is shown. */
    mediaKey: string | null | undefined;
    size?: Rendition;
    /** Sends the session token and keeps the image off the disk cache. */
    isPrivate?: boolean;
    fallbackIcon?: IconName;
    /** Leave it out when nearby text says what the image shows. */
    label?: string;
  };

export function MediaImage({
  mediaKey,
  size = 'small',
  isPrivate,
  fallbackIcon = 'image-outline',
  label = '',
  contentFit,
  style,
}: Props) {
  const apiUrl = useAppSelector(selectApiUrl);
  const token = useAppSelector((state) => (isPrivate ? selectToken(state) : null));
  const buildSource = (rendition: Rendition) => ({
    uri: `${apiUrl}/media/${mediaKey}?size=${rendition}`,
    headers: isPrivate ? buildAuthorizationHeader(token) : undefined,
  });

  return (
    <View style={[styles.frame, style]}>
      {mediaKey ? (
        <Image
          source={buildSource(size)}
          // A list has usually cached the small rendition, so it appears at once, and offline.
          placeholder={size === 'full' && !isPrivate ? buildSource('small') : undefined}
          placeholderContentFit={contentFit ?? 'cover'}
          contentFit={contentFit}
          recyclingKey={mediaKey}
          cachePolicy={isPrivate ? 'none' : 'memory-disk'}
          transition={FADE_IN_MS}
          accessibilityLabel={label}
          accessible={label !== ''}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} size={36} color="outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.divider },
});
