import {
  calculateWeightedAverage,
  DEFAULT_AVERAGE_OPTIONS,
  toWeightedGrade,
  type WeightedGrade,
} from '../averages';
import { MAX_GRADE, MIN_GRADE, parseGradeValue } from '../gradeValue';
import type { Grade, GradeModifiers } from '../model';
import {
  type InputError,
  type NumberRange,
  parseDecimalInput,
  type ParsedInput,
} from '../numberInput';

const GRADE_RANGE: NumberRange = { min: MIN_GRADE, max: MAX_GRADE };
const WEIGHT_RANGE: NumberRange = { min: 0, max: 10 };

export interface SimulatorRow {
  id: string;
  valueText: string;
  weightText: string;
  /** Null for a row that the user added. */
  original: Grade | null;
}

interface SimulatorRowErrors {
  value: InputError | null;
  weight: InputError | null;
}

interface Simulation {
  /** In the order of the rows. */
  errors: SimulatorRowErrors[];
  /** Null while any field is invalid. */
  result: { grades: WeightedGrade[]; average: number | null } | null;
}

/** Accepts `4+`, `4,5` and `4.5`. */
export function parseGradeInput(
  text: string,
  modifiers: GradeModifiers | null = null,
): ParsedInput {
  const value = parseGradeValue(text, modifiers ?? undefined);
  if (value === null) return parseDecimalInput(text, GRADE_RANGE);
  return value >= MIN_GRADE && value <= MAX_GRADE
    ? { value, error: null }
    : { value: null, error: 'outOfRange' };
}

export function parseWeightInput(text: string): ParsedInput {
  return parseDecimalInput(text, WEIGHT_RANGE);
}

export function parseTargetAverageInput(text: string): ParsedInput {
  return parseDecimalInput(text, GRADE_RANGE);
}

/** Returns a row for each ordinary grade with a numeric value. */
export function createSimulatorRows(
  grades: readonly Grade[],
  options = DEFAULT_AVERAGE_OPTIONS,
): SimulatorRow[] {
  return grades
    .filter((grade) => grade.kind === 'normal' && grade.numeric !== null)
    .map((grade) => ({
      id: grade.id,
      valueText: grade.value,
      weightText: String(toWeightedGrade(grade, options).weight),
      original: grade,
    }));
}

export function isValueEdited({ valueText, original }: SimulatorRow): boolean {
  return valueText !== original?.value;
}

export function isWeightEdited(
  { weightText, original }: SimulatorRow,
  options = DEFAULT_AVERAGE_OPTIONS,
): boolean {
  return !original || weightText !== String(toWeightedGrade(original, options).weight);
}

/** An unedited field keeps the journal's number, even one out of range such as `6+`. */
function parseUneditedValue(value: number | null, isUnedited: boolean): ParsedInput | null {
  return isUnedited && value !== null ? { value, error: null } : null;
}

export function evaluateSimulation(
  rows: readonly SimulatorRow[],
  options = DEFAULT_AVERAGE_OPTIONS,
): Simulation {
  const grades: WeightedGrade[] = [];
  const errors: SimulatorRowErrors[] = [];
  for (const row of rows) {
    const { valueText, weightText, original } = row;
    const initial = original && toWeightedGrade(original, options);
    const value =
      parseUneditedValue(initial?.numeric ?? null, !isValueEdited(row)) ??
      parseGradeInput(valueText, options.modifiers);
    const weight =
      parseUneditedValue(initial?.weight ?? null, !isWeightEdited(row, options)) ??
      parseWeightInput(weightText);

    errors.push({ value: value.error, weight: weight.error });
    if (value.error === null && weight.error === null) {
      grades.push({ numeric: value.value, weight: weight.value, kind: 'normal' });
    }
  }
  const isValid = grades.length === rows.length;
  return { errors, result: isValid ? { grades, average: calculateWeightedAverage(grades) } : null };
}
