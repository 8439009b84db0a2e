import fc from 'fast-check';

import { getSubjectAppearance } from './subjects';

describe('getSubjectAppearance', () => {
  it.each([
    ['Matematyka', 'Matem.', 'blue'],
    [' JĘZYK POLSKI ', 'Polski', 'rose'],
    ['j. angielski gr. 2', 'Angielski', 'purple'],
    ['Wychowanie fizyczne', 'WF', 'orange'],
    ['w-f', 'WF', 'orange'],
    ['Fizyka', 'Fizyka', 'indigo'],
    ['Historia Polski', 'Historia', 'amber'],
  ])('shows "%s" as %s in %s', (subject, shortName, tint) => {
    expect(getSubjectAppearance(subject)).toMatchObject({ shortName, tint });
  });

  it('gives two spellings of a common subject the same appearance', () => {
    expect(getSubjectAppearance('j. niemiecki')).toEqual(getSubjectAppearance('Język niemiecki'));
  });

  it('abbreviates an uncommon subject by its distinctive word', () => {
    expect(getSubjectAppearance('Język portugalski').shortName).toBe('Portug.');
  });

  it('keeps every short name within nine characters', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 60 }), (subject) => {
        expect(getSubjectAppearance(subject).shortName.length).toBeLessThanOrEqual(9);
      }),
    );
  });
});
