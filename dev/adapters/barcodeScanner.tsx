import { StyleSheet, TextInput } from 'react-native';

import { colors, typography } from '@/constants/theme';
import type { BarcodeScannerAdapter, ScannerViewProps } from '@/device/barcodeScanner';

function ScannerView({ onScan }: ScannerViewProps) {
  return (
    <TextInput
      aria-label="Barcode"
      placeholder="Type a barcode here"
      placeholderTextColor={colors.textInverseSecondary}
      onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      style={styles.input}
    />
  );
}

export const barcodeScanner: BarcodeScannerAdapter = { requestPermission: async () => true, ScannerView };

const styles = StyleSheet.create({
  input: { ...StyleSheet.absoluteFill, ...typography.body, color: colors.textInverse, textAlign: 'center' },
});
