/** Joins the parts of a secondary line, such as `4F · updated just now`, and omits empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
