const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay before a retry. The base delay is 1 s when `retryCount` is 0, and doubles up to
 * 30 s. Jitter removes up to half of it, so that a venue's phones do not all retry together.
 */
export function getBackoffDelayMs(retryCount: number): number {
  const baseDelayMs = Math.min(MIN_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return baseDelayMs * (1 - Math.random() / 2);
}
