const wholeDollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  maximumFractionDigits: 0,
  minimumFractionDigits: 0,
});
const exactFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Formats an amount with its cents, as a payment is shown. */
export function formatExactCents(cents: number): string {
  return exactFormat.format(cents / 100).replace('-', '−');
}

/** Formats an amount, dropping the cents of a whole-dollar one. */
export function formatCents(cents: number): string {
  return cents % 100 === 0 ? wholeDollarFormat.format(cents / 100).replace('-', '−') : formatExactCents(cents);
}

export function formatApr(basisPoints: number): string {
  return `${(basisPoints / 100).toFixed(2)}%`;
}

/** Parses "$8,500" or "8500.00". Returns null for other text, including the ambiguous "8.500" and "85,00". */
export function parseCents(text: string): number | null {
  const match = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d{0,2}))?\s*(?:USD)?$/i.exec(text.trim());
  if (!match) return null;
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
}
