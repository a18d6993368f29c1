import '@/locales';

import { ErrorBoundary } from '@sentry/react-native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { ErrorState } from '@/components/ErrorState';
import { FeedbackProvider } from '@/components/FeedbackProvider';
import { fontAssets } from '@/constants/fonts';
import { colors, paperTheme, spacing } from '@/constants/theme';
import { type DeviceAdapters, DeviceContext } from '@/device';
import { useStoreLifecycle } from '@/hooks/useStoreLifecycle';
import { createAppStore } from '@/store';

type Props = {
  apiUrl: string;
  device: DeviceAdapters;
  linkPrefix: string;
};

void SplashScreen.preventAutoHideAsync();

export function App({ apiUrl, device, linkPrefix }: Props) {
  const [store] = useState(() => createAppStore(apiUrl, device));
  const isStoreRestored = useStoreLifecycle(store, device);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isStoreRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <StoreProvider store={store}>
              <PaperProvider theme={paperTheme}>
                <StatusBar style="dark" />
                <ErrorBoundary
                  fallback={({ error, resetError }) => (
                    <View style={styles.fallback}>
                      <ErrorState error={error} onRetry={resetError} />
                    </View>
                  )}
                >
                  <FeedbackProvider>
                    <RootNavigator linkPrefixes={[linkPrefix, `${apiUrl}/share`]} />
                  </FeedbackProvider>
                </ErrorBoundary>
              </PaperProvider>
            </StoreProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.surface },
  fallback: { flex: 1, padding: spacing.lg },
});
