import { parseRichText } from '../richText';
import { MAX_SUBJECT_LENGTH } from './draft';
import {
  createForwardSubject,
  createQuotation,
  createReplySubject,
  toOutgoingText,
} from './quotation';

it.each([
  ['Składka', 'Re: Składka'],
  ['RE: Składka', 'RE: Składka'],
  ['Odp: Składka', 'Odp: Składka'],
])('gives a reply to "%s" the subject "%s"', (subject, expectedSubject) => {
  expect(createReplySubject(subject)).toBe(expectedSubject);
});

it('keeps a prefixed subject within the length limit', () => {
  expect(createForwardSubject('x'.repeat(MAX_SUBJECT_LENGTH))).toHaveLength(MAX_SUBJECT_LENGTH);
});

it('writes the address of each link once in forwarded text', () => {
  const content = parseRichText(
    '<a href="https://example.com/a">Ankieta</a>, https://example.com/b',
  );
  expect(toOutgoingText(content)).toBe('Ankieta (https://example.com/a), https://example.com/b');
});

it('marks every line of a quotation', () => {
  expect(createQuotation('Anna:', parseRichText('<p>a<br>b</p><p>c</p>'))).toBe(
    'Anna:\n> a\n> b\n> c',
  );
});
