export function createBarcodeScanner() {
  return {};
}
