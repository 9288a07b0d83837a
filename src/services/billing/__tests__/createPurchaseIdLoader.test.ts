import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { createPurchaseIdLoader } from '../createPurchaseIdLoader';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

beforeEach(clearAllMockStorages);

test('generates a UUID', async () => {
  const loadPurchaseId = createPurchaseIdLoader(createAsyncStorage('test'));

  expect(await loadPurchaseId()).toMatch(UUID_PATTERN);
});

test('returns the same identifier after a restart', async () => {
  const storage = createAsyncStorage('test');
  const firstId = await createPurchaseIdLoader(storage)();

  expect(await createPurchaseIdLoader(storage)()).toBe(firstId);
});

test('returns one identifier to concurrent calls', async () => {
  const loadPurchaseId = createPurchaseIdLoader(createAsyncStorage('test'));

  const [firstId, secondId] = await Promise.all([
    loadPurchaseId(),
    loadPurchaseId(),
  ]);

  expect(secondId).toBe(firstId);
});

test('replaces a stored value that is not a UUID', async () => {
  const storage = createAsyncStorage('test');
  await storage.setMany({ purchaseId: 'corrupt' });

  expect(await createPurchaseIdLoader(storage)()).toMatch(UUID_PATTERN);
});

test('retries after a failed write', async () => {
  const storage = createAsyncStorage('test');
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  const loadPurchaseId = createPurchaseIdLoader(storage);
  await expect(loadPurchaseId()).rejects.toThrow('Disk full');

  expect(await loadPurchaseId()).toMatch(UUID_PATTERN);
});
