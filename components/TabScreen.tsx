import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cardShadow, colors, radii, sizes, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { OfflineBannerHost } from './OfflineBanner';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  title: ReactNode;
  headerAction?: ReactNode;
  headerContent?: ReactNode;
  /** False when the child scrolls by itself, as a list or a map does. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
};

/** The frame of the five tabs: a header with rounded lower corners, the offline banner and the content. */
export function TabScreen({ title, headerAction, headerContent, isScrollable = true, onRefresh, children }: Props) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <Row style={styles.titleRow}>
          {typeof title === 'string' ? (
            <Text variant="screenTitle" role="heading">
              {title}
            </Text>
          ) : (
            title
          )}
          <Row>{headerAction}</Row>
        </Row>
        {headerContent}
      </View>
      <OfflineBannerHost>
        {isScrollable ? (
          <ScrollView
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
      </OfflineBannerHost>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  titleRow: { minHeight: sizes.touchTarget, justifyContent: 'space-between' },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
