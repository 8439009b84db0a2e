import { z } from 'zod';

import { EVENT_TYPES, type SharedEvent } from '../../domain/model';
import type { EventPublication } from './cloudBackend';
import { CloudError } from './cloudError';

/** The most events of one class that a query returns; `firestore.rules` has the same bound. */
export const MAX_CLASS_EVENT_COUNT = 300;

/** The fields that the author chooses, with the limits of `firestore.rules`. */
const authoredFieldsSchema = z.object({
  type: z.enum(EVENT_TYPES),
  date: z.iso.date(),
  slot: z.int().min(0).max(30).nullable(),
  subject: z.string().max(200).nullable(),
  topic: z.string().max(200).regex(/\S/),
  notes: z.string().max(2000).nullable(),
  authorName: z.string().max(60).regex(/\S/),
});

/** A Firestore `Timestamp` of either SDK, as milliseconds. */
export const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1e6));

const eventDocumentSchema = authoredFieldsSchema.extend({
  authorUid: z.string().min(1),
  updatedAt: timestampSchema,
});

/** Leaves out invalid documents, so that one of them cannot hide the rest of the class's events. */
export function parseEventDocuments(
  classKey: string,
  documents: { id: string; data(): unknown }[],
): SharedEvent[] {
  return documents.flatMap((document) => {
    const { data } = eventDocumentSchema.safeParse(document.data());
    return data ? [{ ...data, id: document.id, classKey }] : [];
  });
}

/** Returns only the fields that may be published, whatever else `event` carries. */
export function parseAuthoredFields(event: EventPublication) {
  const { data } = authoredFieldsSchema.safeParse(event);
  if (!data) throw new CloudError('permissionDenied', `Event ${event.id} has an invalid field`);
  return data;
}
