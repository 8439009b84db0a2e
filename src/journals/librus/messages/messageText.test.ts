import fc from 'fast-check';

import { toPlainText } from '../../../domain/richText';
import { decodeMessageText, encodeMessageText, parseMessageText } from './messageText';

const toBase64 = (content) => Buffer.from(content).toString('base64');
const wrapContent = (text) =>
  `<Message><Content><![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]></Content><Actions><Action>Otwórz</Action></Actions></Message>`;

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'Z', ' ', '\n', 'ż', '€', '😀', '<br>', ']', ']]>', '</Content>'),
});

it('decodes any unwrapped text', () => {
  fc.assert(fc.property(textArbitrary, (text) => decodeMessageText(toBase64(text)) === text));
});

it('decodes any wrapped text, without the actions', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => decodeMessageText(toBase64(wrapContent(text))) === text),
  );
});

it('decodes a preview cut at any byte to a prefix of the text', () => {
  const markerLength = '<Message>'.length;
  fc.assert(
    fc.property(textArbitrary, fc.nat(120), fc.boolean(), (text, byteCount, isWrapped) => {
      const bytes = isWrapped
        ? Buffer.from(wrapContent(text)).subarray(0, markerLength + byteCount)
        : Buffer.from(text).subarray(0, byteCount);
      return text.startsWith(decodeMessageText(toBase64(bytes)));
    }),
    { numRuns: 1000 },
  );
});

it.each(['Dzień dobry!', 'Test', '2026', 'OK'])('keeps the plain preview %s', (preview) => {
  expect(decodeMessageText(preview)).toBe(preview);
});

it('reads wrapped content that has no CDATA section', () => {
  expect(decodeMessageText(toBase64('<Message><Content>Zgoda</Content><Actions/></Message>'))).toBe(
    'Zgoda',
  );
});

it('encodes markup characters so that they stay text', () => {
  const text = 'a < b & "c"\n<b>d</b>';
  expect(toPlainText(parseMessageText(encodeMessageText(text)))).toBe(text);
});
