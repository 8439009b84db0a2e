import { createNodeCryptography } from '../../test/fakes/nodeCryptography';
import { browserCryptography } from './browserCryptography';

const nodeCryptography = createNodeCryptography();
const TEXT = 'Zażółć gęślą jaźń';

it('signs like Node with a key that it generated', async () => {
  const { privateKeyPem } = await browserCryptography.generateRsaKeyPair();

  expect(browserCryptography.signText(TEXT, privateKeyPem)).toBe(
    nodeCryptography.signText(TEXT, privateKeyPem),
  );
});

it.each([
  ['md5', 'hex'],
  ['sha256', 'base64'],
])('hashes like Node with %s as %s', (algorithm, encoding) => {
  expect(browserCryptography.hashText(algorithm, TEXT, encoding)).toBe(
    nodeCryptography.hashText(algorithm, TEXT, encoding),
  );
});
