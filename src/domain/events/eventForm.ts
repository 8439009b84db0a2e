import { z } from 'zod';

import { EVENT_TYPES } from '../model';
import { addDaysToDate, getToday } from '../schoolTime';

export const MAX_TOPIC_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;

/** The server's daily clean-up deletes a share that is dated outside these bounds. */
const MAX_SHARE_DAYS_AHEAD = 365;
const MAX_SHARE_DAYS_PAST = 89;

const ERROR_CODES = [
  'topicRequired',
  'topicTooLong',
  'notesTooLong',
  'dateInvalid',
  'shareDateTooLate',
  'shareDateTooEarly',
] as const;

type EventFormErrorCode = (typeof ERROR_CODES)[number];

/** The `message` of each issue of `eventFormSchema` is a code, which screens translate. */
export function parseEventFormErrorCode(message?: string): EventFormErrorCode | undefined {
  return ERROR_CODES.find((code) => code === message);
}

function createErrorParams(code: EventFormErrorCode): { error: string } {
  return { error: code };
}

/** Lengths are in UTF-16 code units, as in a text field; zod's `max` counts code points. */
export const eventFormSchema = z
  .object({
    type: z.enum(EVENT_TYPES),
    date: z.iso.date(createErrorParams('dateInvalid')),
    slot: z.int().nonnegative().nullable(),
    subject: z
      .string()
      .trim()
      .nullable()
      .transform((subject) => subject || null),
    topic: z
      .string()
      .trim()
      .min(1, createErrorParams('topicRequired'))
      .refine((topic) => topic.length <= MAX_TOPIC_LENGTH, createErrorParams('topicTooLong')),
    notes: z
      .string()
      .trim()
      .refine((notes) => notes.length <= MAX_NOTES_LENGTH, createErrorParams('notesTooLong'))
      .transform((notes) => notes || null),
    isShared: z.boolean(),
  })
  .refine(
    ({ isShared, date }) => !isShared || date <= addDaysToDate(getToday(), MAX_SHARE_DAYS_AHEAD),
    { ...createErrorParams('shareDateTooLate'), path: ['date'] },
  )
  .refine(
    ({ isShared, date }) => !isShared || date >= addDaysToDate(getToday(), -MAX_SHARE_DAYS_PAST),
    { ...createErrorParams('shareDateTooEarly'), path: ['date'] },
  );

export type EventFormInput = z.input<typeof eventFormSchema>;

/** An `EventContent` with the sharing toggle. */
export type EventFormOutput = z.output<typeof eventFormSchema>;
