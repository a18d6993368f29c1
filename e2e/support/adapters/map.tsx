export function createMap() {
  return {};
}
