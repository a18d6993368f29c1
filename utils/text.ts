/** Joins the parts that are present, as in "4,210 mi · Excellent condition". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
