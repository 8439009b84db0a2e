import { z } from 'zod';

import { EVENT_TYPES } from '../../domain/model';

/** The most events of one class that a query returns; `firestore.rules` has the same bound. */
export const MAX_CLASS_EVENT_COUNT = 300;

/** The fields that the author chooses, with the limits of `firestore.rules`. */
export const authoredFieldsSchema = z.object({
  type: z.enum(EVENT_TYPES),
  date: z.iso.date(),
  slot: z.int().min(0).max(30).nullable(),
  subject: z.string().max(200).nullable(),
  topic: z.string().min(1).max(200),
  notes: z.string().max(2000).nullable(),
  authorName: z.string().min(1).max(60),
});
