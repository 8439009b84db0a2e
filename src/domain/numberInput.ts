export type InputError = 'required' | 'invalidFormat' | 'outOfRange';

export type ParsedInput<Value = number, ErrorCode = InputError> =
  { value: Value; error: null } | { value: null; error: ErrorCode };

export interface NumberRange {
  min: number;
  max: number;
}

export const BELL_OFFSET_RANGE: NumberRange = { min: -300, max: 300 };
export const REGISTER_NUMBER_RANGE: NumberRange = { min: 1, max: 99 };

/** Replaces the typographic minus and dashes, which keyboards substitute, with a hyphen. */
export function normalizeSigns(text: string): string {
  return text.replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Accepts a decimal point or a decimal comma. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeSigns(text).trim().replace(',', '.');
  // Adding 0 converts -0 to 0.
  return /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) + 0 : null;
}

export function parseDecimalInput(text: string, range: NumberRange): ParsedInput {
  if (text.trim() === '') return { value: null, error: 'required' };
  const value = parseDecimal(text);
  if (value === null) return { value: null, error: 'invalidFormat' };
  if (value < range.min || value > range.max) return { value: null, error: 'outOfRange' };
  return { value, error: null };
}

function parseIntegerInput(text: string, range: NumberRange): ParsedInput {
  const input = parseDecimalInput(text, range);
  return input.error === null && !Number.isInteger(input.value)
    ? { value: null, error: 'invalidFormat' }
    : input;
}

export function parseBellOffsetInput(text: string): ParsedInput {
  return parseIntegerInput(text, BELL_OFFSET_RANGE);
}

/** An empty field is valid and clears the number. */
export function parseRegisterNumberInput(text: string): ParsedInput<number | null> {
  if (text.trim() === '') return { value: null, error: null };
  return parseIntegerInput(text, REGISTER_NUMBER_RANGE);
}
