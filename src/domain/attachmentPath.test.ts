import fc from 'fast-check';
import { posix } from 'node:path';

import { createSafeFileName, getAttachmentPath, getProfileDirectory } from './attachmentPath';

const nameArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.string({ unit: fc.constantFrom('.', '..', '/', '\\', ' ', '%2e', '\0', '\uD83D', 'ż') }),
);

describe('createSafeFileName', () => {
  it.each([
    ['Ćwiczenia 1/2.docx', 'Ćwiczenia 1_2.docx'],
    ['../x.pdf', '_x.pdf'],
    ['..', 'file'],
    ['.pdf', 'file.pdf'],
    ['plan\u202E.pdf ', 'plan.pdf'],
  ])('converts %j to %j', (name, expected) => {
    expect(createSafeFileName(name)).toBe(expected);
  });

  it('keeps the extension of any name, within 255 bytes', () => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        const fileName = createSafeFileName(`${name}.docx`);
        return fileName.endsWith('.docx') && Buffer.byteLength(fileName) <= 255;
      }),
    );
  });
});

describe('getAttachmentPath', () => {
  it('separates attachments with equal names', () => {
    const [first, second] = ['a', 'A'].map((id) => getAttachmentPath('1', { id, name: 'a.pdf' }));
    expect(first.toLowerCase()).not.toBe(second.toLowerCase());
  });

  it("stays in the profile's directory for any id and name, also as a URI", () => {
    fc.assert(
      fc.property(nameArbitrary, nameArbitrary, (id, name) => {
        const path = getAttachmentPath('profile-1', { id, name });
        const decodedPath = decodeURIComponent(new URL(`file:///${path}`).pathname).slice(1);
        expect(decodedPath).toBe(path);
        expect(posix.join(path, '../..')).toBe(getProfileDirectory('profile-1'));
      }),
    );
  });
});
