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

/** Turns `maya.chen+work@example.com` into "Maya Chen". */
export function suggestDisplayName(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[a-z]+/g) ?? [];
  return words.map(capitalizeText).join(' ');
}

/** The first letters of the first and the last word of `name`, ignoring punctuation and emoji. */
export function getInitials(name: string): string {
  const [first, ...others] = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\d]/u) ?? []);
  return [first, others.at(-1)].join('').toUpperCase();
}
