export { expect } from '@playwright/test';
export { change, type Account, type Change } from './api';
export { test } from './fixtures';
export { samplePath } from './sampleData';
export { signIn } from './signIn';
export * from './screens';
