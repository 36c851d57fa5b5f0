import type { Problem } from './types';

/** A request that failed, with or without a response. */
export class ApiError extends Error {
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The server's problem document, or null when the response carried none. */
  readonly problem: Problem | null;
  readonly retryAfterSec: number | null;

  constructor(details: { status: number | null; problem?: Problem; retryAfterSec?: number }) {
    super(
      details.status === null
        ? 'The request got no response.'
        : `The request failed with status ${details.status} (code ${details.problem?.code ?? 'none'}).`,
    );
    this.name = 'ApiError';
    this.status = details.status;
    this.problem = details.problem ?? null;
    this.retryAfterSec = details.retryAfterSec ?? null;
  }

  get code(): Problem['code'] | null {
    return this.problem?.code ?? null;
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: Problem['code']): boolean {
  return error instanceof ApiError && error.code === code;
}
