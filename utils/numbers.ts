const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Parses "12345" or "12,345 mi". Returns null for other text, including "12k" and "500 km". */
export function parseWholeNumber(text: string): number | null {
  const digits = /^(\d{1,3}(?:,\d{3})+|\d+)\s*(?:mi|miles?|h|hrs?|hours?)?\.?$/i.exec(text.trim())?.[1];
  return digits ? Number(digits.replaceAll(',', '')) : null;
}
