import { createGrade } from '../../../test/support/records';
import {
  createSimulatorRows,
  evaluateSimulation,
  parseGradeInput,
  parseWeightInput,
} from './simulator';

describe('parseGradeInput', () => {
  it.each(['4+', '4,5', ' 4.5 '])('reads "%s" as 4.5', (text) => {
    expect(parseGradeInput(text)).toEqual({ value: 4.5, error: null });
  });

  it.each([
    ['7', 'outOfRange'],
    ['0', 'outOfRange'],
    ['6+', 'outOfRange'],
    ['abc', 'invalidFormat'],
    ['', 'required'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseGradeInput(text).error).toBe(error);
  });
});

describe('parseWeightInput', () => {
  it('accepts weights from 0 to 10', () => {
    const values = ['-1', '0', '1,5', '10', '11'].map((text) => parseWeightInput(text).value);
    expect(values).toEqual([null, 0, 1.5, 10, null]);
  });
});

describe('evaluateSimulation', () => {
  const [five, three] = createSimulatorRows([
    createGrade({ value: '5', weight: 2 }),
    createGrade({ value: 'np' }),
    createGrade({ value: '3' }),
  ]);

  it('starts at the original average', () => {
    expect(evaluateSimulation([five, three]).result.average).toBe(13 / 3);
  });

  it('recalculates after an edit', () => {
    expect(evaluateSimulation([five, { ...three, valueText: '5' }]).result.average).toBe(5);
  });

  it('has no result while a field is invalid', () => {
    const addedRow = { id: 'added', valueText: '4', weightText: '11', original: null };
    expect(evaluateSimulation([five, addedRow])).toEqual({
      result: null,
      errors: [
        { value: null, weight: null },
        { value: null, weight: 'outOfRange' },
      ],
    });
  });

  it('accepts an unedited 6+ whose weight was edited', () => {
    const [row] = createSimulatorRows([createGrade({ value: '6+' })]);
    expect(evaluateSimulation([{ ...row, weightText: '3' }]).result.average).toBe(6.5);
  });
});
