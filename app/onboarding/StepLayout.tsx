import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, spacing } from '@/constants/theme';

const CURVE_PATH = 'M100 0 C99 72 72 97 8 100 H100 Z';

type Props = {
  title: string;
  message: string;
  action: ReactNode;
  onSkip: () => void;
  onBack?: () => void;
  /** Keeps the end of the content in view, for a field that the keyboard would push out of it. */
  isPinnedToEnd?: boolean;
  children: ReactNode;
};

/** The frame of an onboarding step. The orange curve fills the height that the content leaves free. */
export function StepLayout({ title, message, action, onSkip, onBack, isPinnedToEnd, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollView = useRef<ScrollViewInstance>(null);
  const scrollToEnd = isPinnedToEnd ? () => scrollView.current?.scrollToEnd({ animated: false }) : undefined;

  // The steps are not routes, so Android's back button would otherwise leave the app.
  useEffect(() => {
    if (!onBack || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Row style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        {onBack ? (
          <IconButton icon="chevron-left" label={t('common.back')} color="primaryText" onPress={onBack} />
        ) : (
          <Logo />
        )}
        <Button variant="text" label={t('onboarding.skip')} onPress={onSkip} />
      </Row>
      <ScrollView
        ref={scrollView}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <Stack gap="sm">
          <Text variant="display" role="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Stack>
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) + spacing.xl }]}>
        <View aria-hidden style={styles.curve}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            <Path d={CURVE_PATH} fill={colors.primary} />
          </Svg>
        </View>
        <View style={styles.action}>{action}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { justifyContent: 'space-between', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, padding: spacing.lg },
  title: { fontSize: 36, lineHeight: 40 },
  footer: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  curve: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '100%', maxHeight: 320 },
  action: { alignSelf: 'flex-start', minWidth: 190 },
});
