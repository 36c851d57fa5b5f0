import { find } from 'linkifyjs';

export interface TextSegment {
  text: string;
  isLink: boolean;
}

const HTTPS_PREFIX_PATTERN = /^https:\/\//i;

/** Splits `text` at its `https` links. Any other scheme, and a bare domain, stays plain text. */
export function splitAtLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { value, start, end } of find(text, 'url')) {
    if (!HTTPS_PREFIX_PATTERN.test(value)) continue;
    segments.push(
      { text: text.slice(offset, start), isLink: false },
      { text: value, isLink: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isLink: false });
  return segments.filter((segment) => segment.text !== '');
}
