import pWaitFor from 'p-wait-for';

const DEFAULT_TIMEOUT_MS = 120_000;

/** Polls `condition`. The timeout's error quotes `description`. */
export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const message = new Error(`Timed out after ${timeoutMs} ms while waiting until ${description}.`);
  await pWaitFor(condition, { interval: 20, timeout: { milliseconds: timeoutMs, message } });
}
