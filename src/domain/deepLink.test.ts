import fc from 'fast-check';

import { formatDeepLink, parseDeepLink } from './deepLink';

it('reads back any record id', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (recordId) => {
      const link = { target: 'grade', profileId: 'profile', recordId };
      expect(parseDeepLink(formatDeepLink(link))).toEqual(link);
    }),
  );
});

it.each(['https://example.com/home', 'kajet://unknown', 'kajet://timetable?date=2027-02-30'])(
  'rejects %s',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
