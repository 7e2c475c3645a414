/** Keeps `text` on one line by making its spaces non-breaking. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Joins with dots, and lets a line break only between two details. */
export function joinDetails(details: string[]): string {
  return details.map(preventLineBreaks).join(' · ');
}
