import { range } from 'es-toolkit';
import { Base64 } from 'js-base64';
import PQueue from 'p-queue';

import type { SecureStorage } from './secureStorage';

/** Below the 2,048 bytes that some iOS releases accept for one value. */
const CHUNK_LENGTH = 2000;

/** Ends the search for chunks when every read fails. */
const MAX_UNREADABLE_CHUNK_COUNT = 32;

interface ChunkHeader {
  /** Alternates with each write, so that an interrupted write leaves the earlier value whole. */
  generation: 0 | 1;
  chunkCount: number;
}

/** Stores values of any length: a header under `key`, and base64 chunks under derived keys. */
export function createChunkedSecureStorage(storage: SecureStorage): SecureStorage {
  const queue = new PQueue({ concurrency: 1 });

  const getChunkKey = (key: string, generation: number, index: number) =>
    `${key}.${generation}.${index}`;

  async function readHeader(key: string): Promise<ChunkHeader | null> {
    const text = await storage.getItem(key);
    return text === null ? null : (JSON.parse(text) as ChunkHeader);
  }

  /** Android rejects every read of a value that it cannot decrypt, but can replace or delete it. */
  function hasChunk(key: string, generation: number, index: number): Promise<boolean> {
    return storage.getItem(getChunkKey(key, generation, index)).then(
      (chunk) => chunk !== null,
      () => index < MAX_UNREADABLE_CHUNK_COUNT,
    );
  }

  /** Also finds the chunks of an interrupted write, which no header counts. */
  async function removeChunks(key: string, generation: number): Promise<void> {
    let chunkCount = 0;
    while (await hasChunk(key, generation, chunkCount)) chunkCount += 1;
    for (const index of range(chunkCount).reverse()) {
      await storage.removeItem(getChunkKey(key, generation, index));
    }
  }

  async function getItem(key: string): Promise<string | null> {
    const header = await readHeader(key);
    if (header === null) return null;
    const chunks = await Promise.all(
      range(header.chunkCount).map((index) =>
        storage.getItem(getChunkKey(key, header.generation, index)),
      ),
    );
    return chunks.includes(null) ? null : Base64.decode(chunks.join(''));
  }

  async function setItem(key: string, value: string): Promise<void> {
    const previousHeader = await readHeader(key).catch(() => null);
    const generation = previousHeader?.generation === 0 ? 1 : 0;
    const text = Base64.encode(value);
    const header: ChunkHeader = { generation, chunkCount: Math.ceil(text.length / CHUNK_LENGTH) };
    for (const index of range(header.chunkCount)) {
      const chunk = text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
      await storage.setItem(getChunkKey(key, generation, index), chunk);
    }
    await storage.setItem(key, JSON.stringify(header));
    await removeChunks(key, 1 - generation);
  }

  async function removeItem(key: string): Promise<void> {
    await storage.removeItem(key);
    await removeChunks(key, 0);
    await removeChunks(key, 1);
  }

  return {
    getItem: (key) => queue.add(() => getItem(key), { throwOnTimeout: true }),
    setItem: (key, value) => queue.add(() => setItem(key, value)),
    removeItem: (key) => queue.add(() => removeItem(key)),
  };
}
