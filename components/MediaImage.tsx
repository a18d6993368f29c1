import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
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
  Pick<ImageProps, 'contentFit' | 'onLoad'> & {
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
  onLoad,
  style,
}: Props) {
  const apiUrl = useAppSelector(selectApiUrl);
  const token = useAppSelector((state) => (isPrivate ? selectToken(state) : null));
  const url = `${apiUrl}/media/${mediaKey}`;
  // A new source object with headers makes expo-image fetch the file again.
  const source = useMemo(
    () => ({ uri: `${url}?size=${size}`, headers: token ? buildAuthorizationHeader(token) : undefined }),
    [url, size, token],
  );

  return (
    <View style={[styles.frame, style]}>
      {mediaKey ? (
        <Image
          source={source}
          // A list has usually cached the small rendition, so it appears at once, and offline.
          placeholder={size === 'full' && !isPrivate ? `${url}?size=small` : undefined}
          placeholderContentFit={contentFit ?? 'cover'}
          contentFit={contentFit}
          onLoad={onLoad}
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
