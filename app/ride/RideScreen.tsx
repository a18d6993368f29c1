export function RideScreen() {
  return null;
}
