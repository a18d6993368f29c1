import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useDevice } from '@/device';
import { extractVinFromBarcode } from '@/utils/vin';

type ScannerStatus = 'closed' | 'denied' | 'scanning' | 'unrecognized';

export function VinScanner({ onScan }: { onScan: (vin: string) => void }) {
  const { t } = useTranslation();
  const { requestPermission, ScannerView } = useDevice().barcodeScanner;
  const [status, setStatus] = useState<ScannerStatus>('closed');

  async function startScanning() {
    Keyboard.dismiss();
    setStatus((await requestPermission()) ? 'scanning' : 'denied');
  }

  function handleBarcode(barcode: string) {
    const vin = extractVinFromBarcode(barcode);
    setStatus(vin ? 'closed' : 'unrecognized');
    if (!vin) return;
    void notificationAsync(NotificationFeedbackType.Success);
    onScan(vin);
  }

  async function openCameraSettings() {
    setStatus('closed');
    await openSettings();
  }

  if (status === 'closed')
    return <Button variant="outline" icon="barcode-scan" label={t('sell.scanner.open')} onPress={startScanning} />;
  if (status === 'denied') {
    return (
      <Notice
        icon="camera-off-outline"
        message={t('sell.scanner.denied')}
        action={<Button variant="text" label={t('common.openSettings')} onPress={openCameraSettings} />}
      />
    );
  }
  return (
    <Stack gap="xs">
      <View style={styles.viewfinder}>
        <ScannerView onScan={handleBarcode} />
        <View style={styles.target} />
      </View>
      <Text variant="secondary" color="textSecondary" align="center" aria-live="polite">
        {t(`sell.scanner.${status}`)}
      </Text>
      <Button variant="text" label={t('sell.scanner.close')} onPress={() => setStatus('closed')} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 2,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.photoBackdrop,
  },
  target: {
    height: '55%',
    borderWidth: 2,
    borderRadius: radii.tile,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
});
