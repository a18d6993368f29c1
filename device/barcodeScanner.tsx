import { type BarcodeType, Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

const VIN_BARCODE_TYPES: BarcodeType[] = ['code39', 'code128', 'datamatrix', 'pdf417', 'qr'];

export type ScannerViewProps = {
  /** Called repeatedly while a barcode is in view. */
  onScan: (barcode: string) => void;
};

export type BarcodeScannerAdapter = {
  /** Resolves to whether the app may use the camera. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent with the camera's picture. */
  ScannerView: ComponentType<ScannerViewProps>;
};

function ScannerView({ onScan }: ScannerViewProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: VIN_BARCODE_TYPES }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const barcodeScanner: BarcodeScannerAdapter = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView,
};
