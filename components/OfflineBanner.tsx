import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const SetBannerHiddenContext = createContext<((isHidden: boolean) => void) | null>(null);

/** Puts the offline banner above `children`, unless one of them calls `useHideOfflineBanner`. */
export function OfflineBannerHost({ children }: { children: ReactNode }) {
  const [isHidden, setIsHidden] = useState(false);
  return (
    <SetBannerHiddenContext value={setIsHidden}>
      {!isHidden && <OfflineBanner />}
      {children}
    </SetBannerHiddenContext>
  );
}

/** Hides the banner of the enclosing screen while the calling component is mounted. */
export function useHideOfflineBanner(): void {
  const setIsHidden = use(SetBannerHiddenContext);
  useLayoutEffect(() => {
    setIsHidden?.(true);
    return () => setIsHidden?.(false);
  }, [setIsHidden]);
}

export function OfflineBanner() {
  const { t } = useTranslation();
  // The banner does not scroll, and its full text would take three lines at 200%.
  const message = t(useHasLargeText() ? 'common.offline.title' : 'common.offline.banner');
  if (!useIsOffline()) return null;
  return (
    <Row style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="primary" />
      <Text variant="secondary" color="textInverse" aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
  },
  message: { flex: 1 },
});
