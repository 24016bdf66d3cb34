const MOST_LISTED = 100;

/** The first lines of a long list, and a count of the rest. */
export function listed(lines: readonly string[]): string[] {
  const rest = lines.length - MOST_LISTED;
  return [...lines.slice(0, MOST_LISTED), ...(rest > 0 ? [`And ${rest.toLocaleString()} more.`] : [])];
}
