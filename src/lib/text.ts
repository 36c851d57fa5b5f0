/** Counts the Unicode code points of `text` after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Returns up to two initials of `name`. A lowercase word after the first, such as "og", has none. */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return initials
    .filter((initial, index) => index === 0 || initial !== initial.toLowerCase())
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
