/** Raise it with every change to a stored type, and add the migration with a fixture test. */
export const STORAGE_FORMAT_VERSION = 1;

/** The value could not be written, usually because the storage is full. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';

  constructor(cause: unknown) {
    super('Writing to the device storage failed', { cause });
  }
}
