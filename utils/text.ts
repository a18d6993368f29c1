/** Joins the parts that are present, as in "4,210 mi · Excellent condition". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces each space with a no-break space, so that `text` wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
