import { screen } from '@testing-library/react-native';

import { installSchoolDayClock } from '../../../test/support/clock';
import { pressControl, typeText } from '../../../test/support/renderApp';
import { renderGrades } from '../../../test/support/renderGrades';

installSchoolDayClock();

const BEHAVIOUR = { value: 'bardzo dobre', scale: 'behaviour', kind: 'final' };

async function openReportCard(grades) {
  await renderGrades(grades);
  await pressControl('Report-card forecast');
}

/** Twelve final grades of 4 and 5 whose sum is `total`. */
const createFinalGrades = (total) =>
  Array.from({ length: 12 }, (_, index) => ({
    subject: `Przedmiot ${index}`,
    value: index < total - 48 ? '5' : '4',
    kind: 'final',
  }));

const expectRow = (name) => expect(screen.getByRole('button', { name })).toBeOnTheScreen();

describe('Report card', () => {
  it('is labelled as an estimate and names the source of each grade', async () => {
    await openReportCard([
      { subject: 'Biologia', value: '6', kind: 'final' },
      { subject: 'Chemia', value: '3', kind: 'proposed' },
      { subject: 'Fizyka', value: '4+' },
    ]);
    expect(screen.getByText(/^An estimate/)).toBeOnTheScreen();
    expectRow('Biologia, 6, Final grade');
    expectRow('Chemia, 3, Proposed by the teacher');
    expectRow('Fizyka, 4, Estimate from the average 4.50');
  });

  it('awards honours for twelve subjects that sum to 57', async () => {
    await openReportCard([...createFinalGrades(57), BEHAVIOUR]);
    expect(screen.getByText('Qualifies for honours')).toBeOnTheScreen();
  });

  it('is one grade short with a sum of 56 and a 6 in religion', async () => {
    await openReportCard([
      ...createFinalGrades(56),
      { subject: 'Religia', value: '6', kind: 'final' },
      BEHAVIOUR,
    ]);
    expect(screen.getByLabelText('Report-card average: 4.67')).toBeOnTheScreen();
    expect(screen.getByText('1 grade short of honours')).toBeOnTheScreen();
    expectRow('Religia, 6, Final grade, Doesn’t count towards honours');
  });

  it('estimates with edited thresholds, which must ascend', async () => {
    await openReportCard([{ value: '4+' }]);
    await typeText('Lowest average for a 5', '3');
    expect(screen.getByRole('alert', { name: /must be higher/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await typeText('Lowest average for a 5', '4,5');
    await pressControl('Save');
    expectRow('Matematyka, 5, Estimate from the average 4.50');
  });
});
