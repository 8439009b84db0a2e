import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { joinLines } from '../../../domain/text';
import { joinNames } from '../../personName';
import { timeSchema } from './dates';

/** Trimmed text, or null when the field is blank, null or absent. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || null);

/** Any list can be null or absent. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

export function joinDistinctLines(...texts: (string | null | undefined)[]): string | null {
  return joinLines(uniq(texts));
}

export const subjectNameSchema = z
  .object({ Name: z.string() })
  .transform((subject) => subject.Name.trim());

export const employeeNameSchema = z
  .object({
    Name: z.string().nullish(),
    Surname: z.string().nullish(),
    DisplayName: z.string().nullish(),
  })
  .nullish()
  .transform(
    (employee) => joinNames(employee?.Name, employee?.Surname) ?? joinNames(employee?.DisplayName),
  );

export const roomCodeSchema = z
  .object({ Code: z.string().nullish() })
  .nullish()
  .transform((room) => room?.Code?.trim() || null);

/** `Position` is -1 outside the bell schedule. */
export const slotSchema = z
  .number()
  .nullish()
  .transform((position) => (typeof position === 'number' && position >= 0 ? position : null));

export const timeSlotSchema = z
  .object({ Position: slotSchema, Start: timeSchema, End: timeSchema })
  .transform(({ Position, Start, End }) => ({ slot: Position, startTime: Start, endTime: End }));
