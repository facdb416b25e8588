import { createMemoryStorage } from '../../../../dev/testing/memoryStorage';
import { createRetryingStorage } from '../retryingStorage';

/** Returns a storage whose one write, of "first" to "key", failed because the device was full. */
async function createStorageAfterFailedWrite() {
  const deviceStorage = createMemoryStorage();
  jest
    .spyOn(deviceStorage, 'setItem')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  const onWriteFailure = jest.fn();
  const storage = createRetryingStorage(deviceStorage, onWriteFailure);
  await storage.setItem('key', 'first');
  return { deviceStorage, storage, onWriteFailure };
}

test('a failed write is reported', async () => {
  const { onWriteFailure } = await createStorageAfterFailedWrite();

  expect(onWriteFailure).toHaveBeenCalledTimes(1);
});

test('the value of a failed write stays readable', async () => {
  const { storage } = await createStorageAfterFailedWrite();

  expect(await storage.getItem('key')).toBe('first');
});

test('a retry stores the value', async () => {
  const { deviceStorage, storage } = await createStorageAfterFailedWrite();

  await storage.retryFailedWrites();

  expect(await deviceStorage.getItem('key')).toBe('first');
});

test('a retry does not replace a newer value', async () => {
  const { deviceStorage, storage } = await createStorageAfterFailedWrite();
  await storage.setItem('key', 'second');

  await storage.retryFailedWrites();

  expect(await deviceStorage.getItem('key')).toBe('second');
});

test('a retry does not restore a removed key', async () => {
  const { deviceStorage, storage } = await createStorageAfterFailedWrite();
  await storage.removeItem('key');

  await storage.retryFailedWrites();

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
