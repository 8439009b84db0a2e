import { screen } from '@testing-library/react-native';

import { installSchoolDayClock } from '../../../test/support/clock';
import { openLink, pressControl } from '../../../test/support/renderApp';
import { renderGrades } from '../../../test/support/renderGrades';

installSchoolDayClock();

describe('Grade detail', () => {
  it('opens from a link with the comment and the effect on the average', async () => {
    const { phone } = await renderGrades([
      { value: '5', weight: 2 },
      { id: 'quiz', value: '3', comment: 'Ułamki' },
    ]);
    await openLink(phone, { target: 'grade', recordId: 'quiz' });
    expect(await screen.findByText('Ułamki')).toBeOnTheScreen();
    expect(screen.getByLabelText('Without it: 5.00')).toBeOnTheScreen();
    expect(screen.getByText('Down 0.67')).toBeOnTheScreen();
  });

  it('says why a grade with weight 0 does not count', async () => {
    const { phone } = await renderGrades([
      { value: '5', weight: 2 },
      { id: 'uncounted', value: '1', weight: 0 },
    ]);
    expect(screen.getByLabelText('Overall average: 5.00')).toBeOnTheScreen();
    await openLink(phone, { target: 'grade', recordId: 'uncounted' });
    expect(await screen.findByText(/has weight 0/)).toBeOnTheScreen();
  });

  it('opens the earlier attempt of a retake', async () => {
    const { phone } = await renderGrades([
      { id: 'first', value: '2' },
      { id: 'retake', value: '5-', retakeOfId: 'first' },
    ]);
    await openLink(phone, { target: 'grade', recordId: 'retake' });
    await pressControl(/^Sprawdzian, 2,/);
    expect(await screen.findByLabelText('Without it: 4.75')).toBeOnTheScreen();
  });

  it('says when the grade no longer exists', async () => {
    const { phone } = await renderGrades([]);
    await openLink(phone, { target: 'grade', recordId: 'removed' });
    expect(await screen.findByText('This grade is gone')).toBeOnTheScreen();
  });
});
