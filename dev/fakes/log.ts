export const fakeLogPrefix = '[fake] ';

/** Logs a call that has no visible effect without a device. The end-to-end tests read the lines. */
export function logFakeCall(name: string, argument?: unknown): void {
  const suffix = argument === undefined ? '' : ` ${JSON.stringify(argument)}`;
  console.info(`${fakeLogPrefix}${name}${suffix}`);
}
