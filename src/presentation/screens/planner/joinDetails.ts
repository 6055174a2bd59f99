/** Joins the non-empty `details`. A line breaks neither after a number nor before a separator. */
export function joinDetails(details: (string | false | 0 | undefined)[]): string {
  return details
    .filter(Boolean)
    .join(' · ')
    .replace(/(\d) /g, '$1\u00A0')
    .replaceAll(' ·', '\u00A0·');
}
