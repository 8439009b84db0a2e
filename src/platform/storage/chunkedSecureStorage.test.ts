import fc from 'fast-check';

import { createFakeSecureStorage } from '../../../test/fakes/fakeSecureStorage';
import { createChunkedSecureStorage } from './chunkedSecureStorage';

const LONG_VALUE = 'żółć'.repeat(2000);

it('reads back the last of several values of any length', async () => {
  const valueArbitrary = fc.string({ unit: 'grapheme', maxLength: 1500, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.array(valueArbitrary, { minLength: 1, maxLength: 3 }), async (values) => {
      const storage = createChunkedSecureStorage(createFakeSecureStorage());
      await Promise.all(values.map((value) => storage.setItem('key', value)));
      expect(await storage.getItem('key')).toBe(values.at(-1));
    }),
    { numRuns: 20 },
  );
});

it('keeps the earlier value when a write stops after its first chunk', async () => {
  const secureStorage = createFakeSecureStorage();
  const storage = createChunkedSecureStorage(secureStorage);
  await storage.setItem('key', 'earlier');
  const { setItem } = secureStorage;
  secureStorage.setItem = jest.fn().mockImplementationOnce(setItem).mockRejectedValue(new Error());

  await expect(storage.setItem('key', LONG_VALUE)).rejects.toThrow();

  expect(await storage.getItem('key')).toBe('earlier');
});

it('leaves no chunk behind after a removal', async () => {
  const secureStorage = createFakeSecureStorage();
  const storage = createChunkedSecureStorage(secureStorage);
  await storage.setItem('key', LONG_VALUE);
  await storage.setItem('key', 'short');

  await storage.removeItem('key');

  expect(secureStorage.values.size).toBe(0);
});
