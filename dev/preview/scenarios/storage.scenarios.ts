import type { Scenarios } from './types';

export const scenarios: Scenarios = {
  'storage-read-failure': { setup: { storageMode: 'readFailure' } },
  'storage-write-failure': { setup: { storageMode: 'writeFailure' } },
};
