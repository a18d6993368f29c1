import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useDevice } from '@/device';
import { extractVinFromBarcode } from '@/utils/vin';

import { ScannerModal } from './ScannerModal';

type ScannerStatus = 'closed' | 'denied' | 'scanning' | 'unrecognized';

export function VinScanner({ onScan }: { onScan: (vin: string) => void }) {
  const { t } = useTranslation();
  const { requestPermission } = useDevice().barcodeScanner;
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

  if (status === 'denied') {
    const settingsButton = <Button variant="text" label={t('common.openSettings')} onPress={openCameraSettings} />;
    return <Notice icon="camera-off-outline" message={t('sell.scanner.denied')} action={settingsButton} />;
  }
  return (
    <>
      <Button variant="outline" icon="barcode-scan" label={t('sell.scanner.open')} onPress={startScanning} />
      {status !== 'closed' && (
        <ScannerModal hint={t(`sell.scanner.${status}`)} onScan={handleBarcode} onClose={() => setStatus('closed')} />
      )}
    </>
  );
}
