import type { KeyValueStorage } from '../../adapters/types';

const STORAGE_KEY = 'klover.serverTimeOffsetMs';

/** A slow round trip is mostly retransmission, which says nothing about the next event's latency. */
const MAX_LATENCY_MS = 250;

/** An event that seems later than this was not delayed: the phone's clock has been set forward. */
const MAX_EVENT_DELAY_MS = 30_000;

/**
 * Estimates the server's clock as `Date.now()` plus an offset. It does not use `performance.now()`,
 * which stops while the phone sleeps.
 */
export class ServerTime {
  private readonly storage: KeyValueStorage;
  private offsetMs: number | null = null;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Restores the last run's offset. Never rejects: without one, the phone's clock is used. */
  async load(): Promise<void> {
    const storedOffsetMs = Number(await this.storage.getItem(STORAGE_KEY).catch(() => null));
    if (Number.isFinite(storedOffsetMs)) this.offsetMs ??= storedOffsetMs;
  }

  /** Returns the server's time in epoch milliseconds. */
  now(): number {
    return Date.now() + (this.offsetMs ?? 0);
  }

  /** Converts a time on the server's clock to the same instant on the phone's clock. */
  toPhoneTime(serverDate: Date): Date {
    return new Date(serverDate.getTime() - (this.offsetMs ?? 0));
  }

  /** Replaces the offset, given the `serverTime` of an event that has just arrived. */
  synchronize(serverTime: string, roundTripMs: number): void {
    const latencyMs = Math.min(Math.max(roundTripMs / 2, 0), MAX_LATENCY_MS);
    this.offsetMs = Math.round(Date.parse(serverTime) + latencyMs - Date.now());
    // A failed write only costs the offset at the next offline start.
    this.storage.setItem(STORAGE_KEY, String(this.offsetMs)).catch(() => undefined);
  }

  /**
   * Corrects the offset where the `serverTime` of an event that has just arrived disproves it. An
   * event that is merely delayed changes nothing, so the countdown does not jump on a slow network.
   */
  refine(serverTime: string): void {
    const delayMs = this.now() - Date.parse(serverTime);
    if (delayMs < 0 || delayMs > MAX_EVENT_DELAY_MS) this.synchronize(serverTime, 0);
  }
}
