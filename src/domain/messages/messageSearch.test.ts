import fc from 'fast-check';

import { createMessage } from '../../../test/support/records';
import { normalizeSearchText, parseSearchQuery } from '../search';
import { createSnippet, getSearchEntry, searchMessages } from './messageSearch';

const createBody = (text, recipientNames = []) => ({
  id: 'message',
  content: [{ spans: [{ text }] }],
  recipientNames,
  attachments: [],
  reply: null,
});

describe('searchMessages', () => {
  const message = createMessage({ senderName: 'Łucja Żółkiewska', subject: 'Składka' });
  const entry = getSearchEntry(message, createBody('Wpłaty przyjmuje skarbnik.', ['Jan Bąk']));

  it.each(['lucja', 'ZOLK', 'skladka', 'bak', 'wplaty', ' skarbnik  Łucja '])(
    'finds "%s"',
    (query) => {
      expect(searchMessages([entry], parseSearchQuery(query))).toEqual([entry]);
    },
  );

  it('requires every term', () => {
    expect(searchMessages([entry], ['lucja', 'basen'])).toEqual([]);
  });

  it('searches the preview of a message without a stored body', () => {
    const previewEntry = getSearchEntry(createMessage({ preview: 'Proszę o zgodę' }), undefined);
    expect(searchMessages([previewEntry], ['zgode'])).toHaveLength(1);
  });
});

describe('getSearchEntry', () => {
  it('reuses the entry of unchanged records', () => {
    const [message, body] = [createMessage(), createBody('Treść')];
    expect(getSearchEntry(message, body)).toBe(getSearchEntry(message, body));
  });

  it('indexes a body that arrives later', () => {
    const message = createMessage();
    getSearchEntry(message, undefined);
    expect(getSearchEntry(message, createBody('Śpiewnik')).searchText).toContain('spiewnik');
  });
});

describe('createSnippet', () => {
  const createTextSnippet = (text, term) =>
    createSnippet(getSearchEntry(createMessage(), createBody(text)), [term]);

  it('starts at a word shortly before a deep match', () => {
    const text = `${'Długi wstęp. '.repeat(40)}Proszę przynieść śpiewnik na próbę.`;
    expect(createTextSnippet(text, 'spiewnik')).toBe('…przynieść śpiewnik na próbę.');
  });

  it('keeps the start of a text without a match', () => {
    expect(createTextSnippet('Dzień dobry', 'basen')).toBe('Dzień dobry');
  });

  it('contains the match near its start after any prefix', () => {
    const prefixes = fc.string({
      unit: fc.constantFrom('a', 'ż', ' ', 'ß', 'e\u0301', '😀'),
      maxLength: 300,
      size: 'max',
    });
    fc.assert(
      fc.property(prefixes, (prefix) => {
        const snippet = createTextSnippet(`${prefix}Chór`, 'chor');
        expect(normalizeSearchText(snippet.slice(0, 30))).toContain('chor');
      }),
    );
  });
});
