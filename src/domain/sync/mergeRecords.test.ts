import fc from 'fast-check';

import { createGrade } from '../../../test/support/records';
import { mergeRecords } from './mergeRecords';

const removeAll = () => true;
const gradesArbitrary = fc
  .uniqueArray(fc.record({ id: fc.nat(20), day: fc.nat(8), weight: fc.nat(2) }), {
    selector: ({ id }) => id,
  })
  .map((rows) =>
    rows.map(({ id, day, weight }) =>
      createGrade({ id: String(id), date: `2027-01-1${day}`, weight }),
    ),
  );

it('returns the stored array itself when nothing changed', () => {
  const storedGrades = [createGrade({ id: '1' })];

  const merge = mergeRecords('grades', storedGrades, [createGrade({ id: '1' })], removeAll);

  expect(merge.records).toBe(storedGrades);
});

it('keeps the identity of an unchanged record beside a new one', () => {
  const storedGrade = createGrade({ id: '1' });
  const incomingGrades = [createGrade({ id: '1' }), createGrade({ id: '2' })];

  const merge = mergeRecords('grades', [storedGrade], incomingGrades, removeAll);

  expect(merge.records[0]).toBe(storedGrade);
});

it('removes only the omitted records that are in scope', () => {
  const storedGrades = [createGrade({ id: '1', term: 1 }), createGrade({ id: '2', term: 2 })];

  const merge = mergeRecords('grades', storedGrades, [], (grade) => grade.term === 2);

  expect(merge.records.map(({ id }) => id)).toEqual(['1']);
});

it('equals the incoming records when the scope covers everything', () => {
  fc.assert(
    fc.property(gradesArbitrary, gradesArbitrary, (storedGrades, incomingGrades) => {
      const merge = mergeRecords('grades', storedGrades, incomingGrades, removeAll);
      expect(new Set(merge.records)).toEqual(new Set(incomingGrades));
    }),
  );
});

it('sorts new records by date', () => {
  fc.assert(
    fc.property(gradesArbitrary, (grades) => {
      const dates = mergeRecords('grades', [], grades, removeAll).records.map(({ date }) => date);
      expect(dates).toEqual([...dates].sort());
    }),
  );
});
