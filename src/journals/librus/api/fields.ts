import { z } from 'zod';

import { joinNames } from '../../personName';

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?$/;
const TRUE_VALUES: unknown[] = [true, 'true', 1, '1'];
const FALSE_VALUES: unknown[] = [false, 'false', 0, '0', null, undefined];

export function isId(value: unknown): value is number | string {
  return typeof value === 'number' || (typeof value === 'string' && value !== '');
}

function isDate(value: unknown): value is string {
  return typeof value === 'string' && DATE_PATTERN.test(value);
}

/** The same id is a number in one resource and a string in another. */
export const idSchema = z.custom<number | string>(isId).transform(String);

/** A reference `{ Id, Url }`, reduced to its id. */
export const refSchema = z.object({ Id: idSchema }).transform((ref) => ref.Id);

export const refListSchema = z
  .array(refSchema)
  .nullish()
  .transform((ids) => ids ?? []);

/** A number, or a decimal number sent as a string. */
export const numberSchema = z.union([
  z.number(),
  z
    .string()
    .regex(DECIMAL_PATTERN)
    .transform((text) => Number(text.replace(',', '.'))),
]);

/** An absent flag is false. */
export const flagSchema = z
  .unknown()
  .optional()
  .refine((value) => TRUE_VALUES.includes(value) || FALSE_VALUES.includes(value))
  .transform((value) => TRUE_VALUES.includes(value));

/** Trimmed text, or null when it is absent or blank. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || null);

export const dateSchema = z.custom<string>(isDate);

/** The gateway separates date and time with a space, the messages API with `T`. */
export const dateTimeSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d[ T]\d\d:\d\d:\d\d/)
  .transform((text) => `${text.slice(0, 10)} ${text.slice(11, 19)}`)
  .refine((dateTime) => isDate(dateTime.slice(0, 10)));

export const datePartSchema = z
  .string()
  .transform((text) => text.slice(0, 10))
  .pipe(dateSchema);

/** `HH:MM` or `HH:MM:SS`, reduced to `HH:mm`. */
export const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d(:\d\d)?$/)
  .transform((text) => text.slice(0, 5));

export const termSchema = numberSchema.pipe(z.literal([1, 2]));

export const personNameShape = { FirstName: optionalTextSchema, LastName: optionalTextSchema };

export const personNameSchema = z
  .object(personNameShape)
  .transform((person) => joinNames(person.FirstName, person.LastName));
