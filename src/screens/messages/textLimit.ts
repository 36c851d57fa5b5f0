import { countCharacters } from '../../lib/text';

/** The API's limit for a message's body and for a report's text, in code points. */
export const MAX_TEXT_LENGTH = 2000;

export function isWithinLimit(text: string): boolean {
  return countCharacters(text) <= MAX_TEXT_LENGTH;
}
