/** Jest's global teardown. */
export default async function stopJestApis() {
  await globalThis.stopTestApis();
}
