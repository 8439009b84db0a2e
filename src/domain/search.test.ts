import fc from 'fast-check';

import {
  matchesSearchTerms,
  normalizeSearchText,
  parseSearchQuery,
  splitByHighlights,
} from './search';

describe('normalizeSearchText', () => {
  it.each(['NFC', 'NFD'])('removes case and Polish diacritics from %s text', (form) => {
    expect(normalizeSearchText('ĄĆĘŁŃÓŚŹŻ ąćęłńóśźż'.normalize(form))).toBe('acelnoszz acelnoszz');
  });
});

describe('matchesSearchTerms', () => {
  const text = normalizeSearchText('Łucja Żółkiewska Składka');

  it.each(['lucja', 'ZOLK', 'skladka', ' składka  łucja ', ''])('matches "%s"', (query) => {
    expect(matchesSearchTerms(text, parseSearchQuery(query))).toBe(true);
  });

  it.each(['lucja wycieczka', '.*'])('does not match "%s"', (query) => {
    expect(matchesSearchTerms(text, parseSearchQuery(query))).toBe(false);
  });
});

describe('splitByHighlights', () => {
  it.each([
    ['Łucja Żółkiewska', 'zolk lucja', ['Łucja', 'Żółk']],
    ['Składka', 'skla ladka', ['Składka']],
    ['Straße 😀 Łódź', 'lodz', ['Łódź']],
    ['Z\u0307ak i z\u0307', 'z', ['Z\u0307', 'z\u0307']],
  ])('in "%s" highlights "%s" as %j', (text, query, expected) => {
    const matches = splitByHighlights(text, parseSearchQuery(query)).filter(
      ({ isMatch }) => isMatch,
    );
    expect(matches.map((segment) => segment.text)).toEqual(expected);
  });

  it('preserves the text for any query', () => {
    const unit = fc.constantFrom(...'aĄsßİłL 😀\u0307');
    fc.assert(
      fc.property(fc.string({ unit }), fc.string({ unit, maxLength: 3 }), (text, query) => {
        const segments = splitByHighlights(text, parseSearchQuery(query));
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
    );
  });
});
