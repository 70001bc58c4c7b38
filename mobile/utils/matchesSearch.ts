/** Returns whether `text` has every word of `query`, ignoring case and spacing: `rb204`, `RB 204`. */
export function matchesSearch(text: string, query: string): boolean {
  const compactText = text.replace(/\s/g, '').toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => compactText.includes(word));
}
