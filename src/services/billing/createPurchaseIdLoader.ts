import uuid from 'react-native-uuid';
import type { KeyValueStorage } from '../../types/services';

const STORAGE_KEY = 'purchaseId';

async function readOrCreatePurchaseId(
  storage: KeyValueStorage,
): Promise<string> {
  const storedId = (await storage.getMany([STORAGE_KEY]))[STORAGE_KEY];
  if (storedId && uuid.validate(storedId)) {
    return storedId;
  }
  const purchaseId = uuid.v4();
  await storage.setMany({ [STORAGE_KEY]: purchaseId });
  return purchaseId;
}

/**
 * Returns the loader of the anonymous purchase identifier, a UUID that is generated once per
 * installation. Concurrent calls share one promise; a call after a storage failure retries.
 */
export function createPurchaseIdLoader(
  storage: KeyValueStorage,
): () => Promise<string> {
  let pendingLoad: Promise<string> | null = null;
  return () => {
    pendingLoad ??= readOrCreatePurchaseId(storage).finally(() => {
      pendingLoad = null;
    });
    return pendingLoad;
  };
}
