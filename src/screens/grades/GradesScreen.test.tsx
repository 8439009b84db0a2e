import { screen, within } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import { pressControl, syncApp } from '../../../test/support/renderApp';
import { renderGrades } from '../../../test/support/renderGrades';

installSchoolDayClock();

const getSubjectRow = (subject) =>
  screen.getByRole('button', { name: new RegExp(`^${subject}, (no )?average`) });
const createMarks = (subject, values) => values.map((value) => ({ subject, value }));

function expectSubjectTexts(subject, texts) {
  for (const text of texts)
    expect(within(getSubjectRow(subject)).getByText(text)).toBeOnTheScreen();
}

describe('Grades', () => {
  it('shows every mark as written, counted or not', async () => {
    await renderGrades([
      ...createMarks('Biologia', ['4', '+', '-', 'np', 'bz']),
      ...createMarks('Chemia', ['4', '1 (23%)', '63%', '60', 'NB']),
      ...createMarks('Fizyka', ['5/6']),
      ...createMarks('Historia', ['6', '4-']),
    ]);
    expectSubjectTexts('Biologia', ['4.00', '4', '+', '-', 'np', 'bz']);
    expectSubjectTexts('Chemia', ['2.50', '4', '1 (23%)', '63%', '60', 'NB']);
    expectSubjectTexts('Fizyka', ['—', '5/6']);
    expectSubjectTexts('Historia', ['4.88']);
  });

  it('shows points as a percentage apart from the average', async () => {
    await renderGrades([
      ...createMarks('Fizyka', ['5', '3']),
      { subject: 'Fizyka', value: '18', scale: 'points', points: { earned: 18, maximum: 20 } },
    ]);
    expectSubjectTexts('Fizyka', ['4.00', '18/20', 'Points 90%']);
  });

  const FINAL_GRADES = [
    { subject: 'Biologia', value: '5', kind: 'semester' },
    { subject: 'Biologia', value: '5', kind: 'proposed', term: 2 },
    { subject: 'Biologia', value: 'celujący', kind: 'final', term: 2 },
    { subject: 'Chemia', value: '4', kind: 'semester' },
    { subject: 'Fizyka', value: 'nł', kind: 'semester' },
    { value: 'wzorowe', scale: 'behaviour', kind: 'semester' },
  ];

  it('opens on Year, with the proposed and final grades', async () => {
    await renderGrades(FINAL_GRADES);

    expect(screen.getByRole('tab', { name: 'Year' })).toBeSelected();
    expectSubjectTexts('Biologia', ['Proposed 5', 'Final celujący']);
  });

  it('averages the term grades in a term', async () => {
    await renderGrades(FINAL_GRADES);

    await pressControl('Term 1', 'tab');

    expect(screen.getByLabelText('Overall average: 4.50')).toBeOnTheScreen();
    expectSubjectTexts('Fizyka', ['Final nł']);
    expect(screen.getByRole('heading', { name: 'Behaviour' })).toBeOnTheScreen();
  });

  it('leads from an empty term back to the year', async () => {
    await renderGrades([{ value: '5' }]);
    await pressControl('Term 2', 'tab');
    expect(screen.getByText('No grades yet')).toBeOnTheScreen();
    await pressControl('Show the whole year');
    expectSubjectTexts('Matematyka', ['5.00']);
  });

  it('offers labelled, reversible unweighted averages when every weight is 0', async () => {
    await renderGrades([
      { value: '5', weight: 0 },
      { value: '2', weight: 0 },
    ]);
    expectSubjectTexts('Matematyka', ['—']);

    await pressControl('Show unweighted averages');
    expect(screen.getByLabelText('Overall average: 3.50')).toBeOnTheScreen();
    expect(screen.getByText('Unweighted')).toBeOnTheScreen();

    await pressControl('Unweighted averages', 'switch');
    expectSubjectTexts('Matematyka', ['—']);
  });

  it("applies the school's plus and minus on every screen after one tap", async () => {
    await renderGrades([{ value: '4+' }], LIBRUS_LOGINS.noLuckyNumbers);
    expect(screen.getByText(/counts a plus as \+0\.33 and a minus as −0\.33/)).toBeOnTheScreen();
    expectSubjectTexts('Matematyka', ['4.50']);

    await pressControl('Use the school’s values');
    await pressControl(/^Matematyka, average 4\.33/);
    expect(screen.getByLabelText('Average: 4.33')).toBeOnTheScreen();
    await pressControl('Simulate');
    expect(screen.getByLabelText('Simulated: 4.33')).toBeOnTheScreen();
    expect(screen.getByText('School’s plus and minus')).toBeOnTheScreen();
  });

  it('lists the text of descriptive grades without an average', async () => {
    await renderGrades([{ value: 'Czyta płynnie.', scale: 'descriptive', weight: 0 }]);
    expectSubjectTexts('Matematyka', ['—', 'Czyta płynnie.']);
    expect(screen.queryByText('No grades yet')).toBeNull();
  });

  it('is not available to a preschool login', async () => {
    await renderGrades(undefined, LIBRUS_LOGINS.preschool);
    expect(screen.getByText('Not available for this e-journal')).toBeOnTheScreen();
  });

  it('opens the stored grades of an earlier school year', async () => {
    await renderGrades([{ value: '3', schoolYear: 2025, date: '2026-03-02' }, { value: '5' }]);
    expectSubjectTexts('Matematyka', ['5.00']);
    await pressControl('2025/26', 'radio');
    await pressControl(/^Matematyka, average 3\.00/);
    expect(screen.getByRole('button', { name: /^Sprawdzian, 3, weight 1/ })).toBeOnTheScreen();
  });

  it('marks a changed grade as new, in one row, until its subject has been seen', async () => {
    const { phone } = await renderGrades();
    const student = phone.journals.librus.getStudent('zofia');
    const gradeId = student.addGrade({ subject: 'Astronomia', value: '2' });
    await syncApp(phone);
    student.changeGrade(gradeId, '6');
    await syncApp(phone);

    await pressControl('Astronomia, average 6.00, 1 new, grades 6');
    expect(screen.getByRole('button', { name: /^Praca na lekcji, 6, .*New$/ })).toBeOnTheScreen();
    await pressControl('Back');
    expect(
      await screen.findByRole('button', { name: 'Astronomia, average 6.00, grades 6' }),
    ).toBeOnTheScreen();
  });
});

describe('Subject grades', () => {
  it('shows a retake and its earlier attempt in one row, with a described chart', async () => {
    await renderGrades([
      { id: 'first', value: '2', date: '2026-12-01' },
      { value: '5-', retakeOfId: 'first', date: '2026-12-08' },
    ]);
    await pressControl(/^Matematyka, average 3\.38/);
    expect(screen.getAllByRole('button', { name: /^Sprawdzian/ })).toHaveLength(1);
    expect(
      screen.getByRole('button', {
        name: 'Sprawdzian, 5-, weight 1, 8 Dec, Anna Nowak, Retake of 2',
      }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: /from 2\.00 on 1 Dec to 3\.38 on 8 Dec/ }),
    ).toBeOnTheScreen();
  });
});
