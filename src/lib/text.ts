/** Counts the Unicode code points of `text` after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Returns the first characters of the first two words of `name`, in uppercase. */
export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
