import { parseBellOffsetInput, parseRegisterNumberInput } from './numberInput';

describe('parseBellOffsetInput', () => {
  it.each([
    [' +10 ', 10],
    ['−300', -300],
    ['300', 300],
    ['-0', 0],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseBellOffsetInput(text)).toEqual({ value, error: null });
  });

  it.each([
    ['', 'required'],
    ['301', 'outOfRange'],
    ['1,5', 'invalidFormat'],
    ['1e2', 'invalidFormat'],
    ['-', 'invalidFormat'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseBellOffsetInput(text)).toEqual({ value: null, error });
  });
});

describe('parseRegisterNumberInput', () => {
  it('reads a number with a leading zero', () => {
    expect(parseRegisterNumberInput('07').value).toBe(7);
  });

  it('accepts an empty field as no number', () => {
    expect(parseRegisterNumberInput(' ')).toEqual({ value: null, error: null });
  });

  it('rejects 0', () => {
    expect(parseRegisterNumberInput('0').error).toBe('outOfRange');
  });
});
