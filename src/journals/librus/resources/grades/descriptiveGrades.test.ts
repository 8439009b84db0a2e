import { createStubContext } from '../../../../../test/journals/librusStubs';
import { loadSkillGrades, loadTextGrades } from './descriptiveGrades';

const ROW = { Id: 1, Date: '2026-10-05', Semester: 1, Subject: { Id: 101 } };

it('displays the symbol of a skill grade, not its range number', async () => {
  const context = createStubContext({
    DescriptiveGrades: { Grades: [{ ...ROW, Map: 'A', Grade: 3, Skill: { Id: 7 } }] },
    'DescriptiveGrades/Skills': { Skills: [{ Id: 7, Name: 'Czytanie' }] },
  });
  expect((await loadSkillGrades(context)).records).toMatchObject([
    { value: 'A', category: 'Czytanie' },
  ]);
});

it('never gives a text grade a numeric value', async () => {
  const context = createStubContext({ BaseTextGrades: { Grades: [{ ...ROW, Grade: '5' }] } });
  expect((await loadTextGrades(context)).records).toMatchObject([
    { value: '5', numeric: null, weight: 0 },
  ]);
});
