export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** "1 tool", "1,200 tools". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a subtitle: "D-01 · Shelf A1". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatUserName(name: string, isCurrentUser: boolean): string {
  return isCurrentUser ? `${name} (you)` : name;
}

/** The first letters of the first and the last word of `name`. */
export function getInitials(name: string): string {
  // Array.from splits by code point, which keeps a surrogate pair whole.
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [first, others.at(-1)].join('').toUpperCase();
}
