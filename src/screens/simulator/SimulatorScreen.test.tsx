import { screen } from '@testing-library/react-native';

import { installSchoolDayClock } from '../../../test/support/clock';
import { pressControl, typeText } from '../../../test/support/renderApp';
import { renderGrades } from '../../../test/support/renderGrades';

installSchoolDayClock();

async function openSimulator(grades) {
  await renderGrades(grades);
  await pressControl(/^Matematyka, average/);
  await pressControl('Simulate');
}

const expectSimulated = (text) =>
  expect(screen.getByLabelText(`Simulated: ${text}`)).toBeOnTheScreen();

describe('Simulator', () => {
  it('keeps an unedited 6+', async () => {
    await openSimulator([{ value: '6+' }]);
    expectSimulated('6.50');
  });

  it('reads 4+, 4,5 and 4.5 alike', async () => {
    await openSimulator([{ value: '6+' }]);
    for (const text of ['4+', '4,5', '4.5']) {
      await typeText(/^Value of grade 1/, text);
      expectSimulated('4.50');
    }
  });

  it('says why input is invalid and blocks recalculation', async () => {
    await openSimulator([{ value: '5' }, { value: '3' }]);
    for (const [label, text, message] of [
      [/^Value of grade 1/, '7', 'The grade must be between 1 and 6'],
      [/^Value of grade 1/, '0', 'The grade must be between 1 and 6'],
      [/^Value of grade 1/, 'abc', 'Enter a grade such as 4, 4+ or 4.5'],
      [/^Value of grade 1/, '', 'Enter a grade from 1 to 6'],
      [/^Weight of grade 2/, '11', 'The weight must be between 0 and 10'],
    ]) {
      await typeText(label, text);
      expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
      expectSimulated('no average');
      await pressControl('Reset');
    }
  });

  it('adds, reweights and removes grades without changing the stored ones', async () => {
    await openSimulator([{ value: '2' }]);
    await pressControl('Add grade');
    await typeText(/^Value of grade 2/, '6');
    await typeText(/^Weight of grade 2/, '3');
    expectSimulated('5.00');
    await pressControl(/^Remove grade 1/);
    expectSimulated('6.00');

    await pressControl('Back');
    await pressControl('Discard');
    expect(await screen.findByLabelText('Average: 2.00')).toBeOnTheScreen();
  });

  it('names the lowest sufficient grade, or the number of sixes', async () => {
    await openSimulator([{ value: '5', weight: 2 }, { value: '3' }]);
    await typeText('Next grade’s weight', '3');
    expect(screen.getByText('A 5+ gets you to 4.75')).toBeOnTheScreen();
    await typeText('Target average', '5,5');
    expect(screen.getByText('It takes 3 sixes of this weight to reach 5.50')).toBeOnTheScreen();
  });
});
