import type { Trouble } from '@/store/connection';

import { ApiError } from '../api/client';

const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 300_000;

/** 2 s after the first failure, doubling up to 5 min. */
export function retryDelay(failures: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
}

/** A 4xx other than 429 is the server's verdict: the same request would only get it again. */
export function mayPass(error: unknown): boolean {
  const status = error instanceof ApiError ? error.status : null;
  return status === null || status === 429 || status >= 500;
}

/** Sync does only two things that can fail: it calls the server and it writes to the device. */
export function troubleOf(error: unknown): Trouble {
  if (!(error instanceof ApiError)) return 'storage';
  return error.code === 'unreachable' ? 'unreachable' : 'server';
}
