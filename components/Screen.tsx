import { type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { BottomBar } from './BottomBar';
import { OfflineBannerHost } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props = ScreenHeaderProps & {
  children: ReactNode;
  /** The content of the bottom bar. */
  footer?: ReactNode;
  /** Cards sit on `background`; a form sits on `surface`. */
  background?: 'background' | 'surface';
  /** False when the child scrolls by itself, as a list does. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
};

/** The frame of every stack screen: header, offline banner, keyboard-aware content and bottom bar. */
export function Screen({
  children,
  footer,
  background = 'background',
  isScrollable = true,
  onRefresh,
  ...headerProps
}: Props) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <View style={[styles.screen, { backgroundColor: colors[background], paddingBottom: footer ? 0 : insets.bottom }]}>
      <ScreenHeader {...headerProps} />
      <OfflineBannerHost>
        {isScrollable ? (
          <KeyboardAwareScrollView
            // A new step starts at the top.
            key={headerProps.progress?.step}
            bottomOffset={footerHeight + spacing.xl}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
      </OfflineBannerHost>
      {footer && <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</BottomBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
