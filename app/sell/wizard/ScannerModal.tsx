import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useDevice } from '@/device';
import type { ScannerViewProps } from '@/device/barcodeScanner';

type Props = ScannerViewProps & { hint: string; onClose: () => void };

export function ScannerModal({ hint, onScan, onClose }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { ScannerView } = useDevice().barcodeScanner;
  return (
    <Modal animationType="fade" onRequestClose={onClose}>
      <View style={styles.screen}>
        <StatusBar style="light" />
        <ScannerView onScan={onScan} />
        <View style={[styles.panel, { paddingTop: insets.top + spacing.lg }]}>
          <Text variant="sectionTitle" color="textInverse" align="center" role="heading">
            {t('sell.scanner.title')}
          </Text>
        </View>
        <View style={styles.frameContainer}>
          <View style={styles.frame} />
        </View>
        <Stack gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text color="textInverse" align="center" aria-live="polite">
            {hint}
          </Text>
          <Button variant="outline" icon="keyboard-outline" label={t('sell.scanner.close')} onPress={onClose} />
        </Stack>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.photoBackdrop },
  panel: { padding: spacing.lg, backgroundColor: colors.scrim },
  frameContainer: { ...StyleSheet.absoluteFill, justifyContent: 'center', padding: spacing.lg, pointerEvents: 'none' },
  frame: { aspectRatio: 3, borderWidth: 3, borderRadius: radii.card, borderColor: colors.primary },
});
