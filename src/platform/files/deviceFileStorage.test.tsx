import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileStorage } from './deviceFileStorage';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATH = 'attachments/profile/plan.pdf';
const BYTES = Uint8Array.of(1, 2, 3);

function failWriteAfterFirstByte() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error('No space left on device');
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  jest.mocked(startActivityAsync).mockReset();
  jest.mocked(shareAsync).mockReset();
  await deviceFileStorage.deleteDirectory('attachments');
});

describe('writeFile', () => {
  it('stores the bytes under the documents directory', async () => {
    await deviceFileStorage.writeFile(PATH, BYTES);

    expect([...new File(Paths.document, PATH).bytesSync()]).toEqual([1, 2, 3]);
  });

  it('leaves no partial file when the disk fills up', async () => {
    failWriteAfterFirstByte();

    await expect(deviceFileStorage.writeFile(PATH, BYTES)).rejects.toThrow('No space');

    expect(await deviceFileStorage.checkFileExists(PATH)).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
  });

  it('keeps the earlier file when replacing it fails', async () => {
    await deviceFileStorage.writeFile(PATH, BYTES);
    failWriteAfterFirstByte();

    await expect(deviceFileStorage.writeFile(PATH, Uint8Array.of(9, 9))).rejects.toThrow();

    expect([...new File(Paths.document, PATH).bytesSync()]).toEqual([1, 2, 3]);
  });

  it.each(['../outside.pdf', '/absolute.pdf', ''])('rejects the path "%s"', async (path) => {
    await expect(deviceFileStorage.writeFile(path, BYTES)).rejects.toThrow('segment');
  });
});

describe('openFile', () => {
  it('starts a viewer with read permission on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await deviceFileStorage.openFile(PATH, 'application/pdf');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: 'application/pdf', flags: 1 }),
    );
  });

  it('shows the share sheet when no viewer starts', async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('No Activity found'));

    await deviceFileStorage.openFile(PATH, 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining(PATH), {
      mimeType: 'application/pdf',
    });
  });
});

it('reports size 0 for a missing directory', async () => {
  expect(await deviceFileStorage.getDirectorySize('attachments')).toBe(0);
});
