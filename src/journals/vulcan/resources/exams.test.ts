import { examSchema, toExam } from './exams';

const mapExam = (fields) =>
  toExam(examSchema.parse({ Id: 1, DeadlineAt: '2026-11-02', ...fields }));

it.each([
  [{ Type: 'Kartkówka', TypeId: 1 }, 'quiz'],
  [{ Type: 'Praca klasowa' }, 'test'],
  [{ Type: null, TypeId: 2 }, 'quiz'],
])('classifies an exam with %j as a %s', (fields, expectedType) => {
  expect(mapExam(fields).type).toBe(expectedType);
});

it('uses the type as the topic of an exam without content', () => {
  expect(mapExam({ Type: 'Sprawdzian', Content: '' }).topic).toBe('Sprawdzian');
});
