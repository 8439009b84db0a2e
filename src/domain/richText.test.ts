import fc from 'fast-check';

import { createPreview, escapeHtml, parseRichText, toPlainText } from './richText';

const convertToText = (html) => toPlainText(parseRichText(html));
const listSpans = (html) => parseRichText(html).flatMap((block) => block.spans);

describe('parseRichText', () => {
  it('keeps text and an https link, and removes scripts, styles and images', () => {
    const html =
      '<style>p{}</style>Dzień&nbsp;dobry,<br><a href="https://example.com/a?b=1&amp;c=2">zgoda</a>' +
      '<script>if (a<b) run()</script><img src="https://example.com/pixel.gif">';
    expect(listSpans(html)).toEqual([
      { text: 'Dzień dobry,\n' },
      { text: 'zgoda', linkUrl: 'https://example.com/a?b=1&c=2' },
    ]);
  });

  it('makes a block of each non-empty paragraph', () => {
    expect(parseRichText('<p>a</p>\n<p>&nbsp;</p><p> b </p>')).toEqual([
      { spans: [{ text: 'a' }] },
      { spans: [{ text: 'b' }] },
    ]);
  });

  it('combines nested emphasis', () => {
    expect(listSpans('a <b>b<i>c</i></b> d')).toEqual([
      { text: 'a ' },
      { text: 'b', isBold: true },
      { text: 'c', isBold: true, isItalic: true },
      { text: ' d' },
    ]);
  });

  it.each([
    ['keeps newlines of plain text', 'a\r\nb\n\nc', 'a\nb\n\nc'],
    ['does not double a newline after <br>', 'a<br>\nb<br />\r\n<br />\r\nc', 'a\nb\n\nc'],
    ['keeps newlines around inline tags', 'a\n<b>b</b>\nc', 'a\nb\nc'],
    ['ignores source line wrapping in a paragraph', '<p>a\nb</p>', 'a b'],
    ['keeps a literal less-than sign', 'a < b, x<y i 3<4', 'a < b, x<y i 3<4'],
    ['keeps an address in angle brackets', 'Anna <a@example.com>', 'Anna <a@example.com>'],
    ['removes comments', 'a<!-- <b>x</b> -->b', 'ab'],
    ['numbers list items', '<ol><li><p>a</p><ul><li>b</ul><li>c</ol>d', '1. a\n• b\n2. c\nd'],
    [
      'writes a table row on one line',
      '<table><tr><th>a</th> <th>b</th></tr><tr><td><p>c</p></td><td><p>d</p></td></tr></table>',
      'a | b\nc | d',
    ],
  ])('%s', (_title, html, expected) => {
    expect(convertToText(html)).toBe(expected);
  });

  it.each(['http://example.com', 'javascript:run()', '/relative', 'https://'])(
    'keeps only the label of a link to %s',
    (url) => {
      expect(listSpans(`<a href="${url}">label</a>`)).toEqual([{ text: 'label' }]);
    },
  );

  it.each(['https://example.com/a?b=1', 'https://example.com/Wisła_(rzeka)'])(
    'links the bare URL %s without the surrounding punctuation',
    (url) => {
      expect(listSpans(`(${url}).`)).toEqual([
        { text: '(' },
        { text: url, linkUrl: url },
        { text: ').' },
      ]);
    },
  );

  it('reads 20,000 nested elements', () => {
    expect(convertToText(`${'<div><b>'.repeat(10_000)}text`)).toBe('text');
  });

  it.each([
    ['one long text', '€"'.repeat(200_000)],
    ['many short blocks', '<li><b>ż</b>'.repeat(20_000)],
    ['a long URL', `<a href="https://example.com/${'a'.repeat(600_000)}">label</a>`],
  ])('truncates %s to under 500 kB with an ellipsis', (_title, html) => {
    const richText = parseRichText(html);
    expect(Buffer.byteLength(JSON.stringify(richText))).toBeLessThan(500_000);
    expect(toPlainText(richText).endsWith('…')).toBe(true);
  });

  it('returns only non-empty spans and https links for any markup', () => {
    const fragment = fc.constantFrom(
      ...'<p> </p> <b> </b> <li> <td> <tr> <br> </a> < > & text https://a.pl \n'.split(' '),
      '<a href="https://a.pl">',
      '<a href="file:///a">',
      ' ',
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 30 }), (html) =>
        listSpans(html).every(
          ({ text, linkUrl = 'https://' }) => text !== '' && linkUrl.startsWith('https://'),
        ),
      ),
    );
  });
});

describe('escapeHtml', () => {
  it('escapes markup characters', () => {
    expect(escapeHtml('a < b & "c"')).toBe('a &lt; b &amp; &quot;c&quot;');
  });

  it('round-trips any line through parseRichText', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(convertToText(escapeHtml(text))).toBe(text.replace(/ +/g, ' ').trim());
      }),
    );
  });
});

describe('createPreview', () => {
  it('joins blocks into one line', () => {
    expect(createPreview(parseRichText('<p>a<br>b</p><p>c</p>'))).toBe('a b c');
  });

  it('truncates to 160 code units without splitting an emoji', () => {
    expect(createPreview(parseRichText('😀'.repeat(100)))).toBe(`${'😀'.repeat(79)}…`);
  });
});
