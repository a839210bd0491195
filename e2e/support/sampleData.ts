import path from 'node:path';
import { test } from '@playwright/test';

/** A path inside the SAMPLE_DATA folder. Skips the running test when that is not set. */
export function samplePath(...parts: string[]): string {
  const folder = process.env.SAMPLE_DATA ?? '';
  test.skip(!folder, 'SAMPLE_DATA is not set.');
  return path.resolve(folder, ...parts);
}
