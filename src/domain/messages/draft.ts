import { z } from 'zod';

import { hashParts } from '../hash';
import type { OutgoingMessage, Recipient, Timestamp } from '../model';

export const MAX_SUBJECT_LENGTH = 150;
export const MAX_TEXT_LENGTH = 10_000;

/**
 * The limit of all drafts together. Send attempts can double it, and a code unit is stored in at
 * most 3 bytes, so the stored value stays under 500 kB.
 */
export const MAX_DRAFTS_JSON_LENGTH = 80_000;

/** What a message is written for. Without any field, it is a new message. */
export interface DraftContext {
  replyToMessageId?: string;
  forwardMessageId?: string;
  initialValues?: { recipientName: string | null; subject: string; text: string };
}

/** A submission that the journal may have accepted. It is stored before its request starts. */
export interface SendAttempt {
  content: OutgoingMessage;
  startedAt: Timestamp;
  /** The sent messages that resembled `content` already before the attempt. */
  earlierMessageIds: string[];
}

export interface Draft {
  profileId: string;
  /** The result of `getDraftKey(context)`. */
  key: string;
  context: DraftContext;
  content: OutgoingMessage;
  updatedAt: Timestamp;
  unconfirmedAttempt: SendAttempt | null;
}

/** Each context has its own key, so that one draft never overwrites another. */
export function getDraftKey(context: DraftContext): string {
  const { replyToMessageId, forwardMessageId, initialValues } = context;
  if (replyToMessageId !== undefined) return `reply:${replyToMessageId}`;
  if (forwardMessageId !== undefined) return `forward:${forwardMessageId}`;
  return initialValues
    ? `prefilled:${hashParts(initialValues.subject, initialValues.text)}`
    : 'new';
}

export type DraftErrorCode =
  'noRecipients' | 'tooManyRecipients' | 'noSubject' | 'subjectTooLong' | 'noText' | 'textTooLong';

export type DraftErrors = Partial<Record<'recipients' | 'subject' | 'text', DraftErrorCode>>;

/** `maxLength` is in UTF-16 code units, as in a text field; zod's `max` counts code points. */
function createTextSchema(
  maxLength: number,
  emptyCode: DraftErrorCode,
  lengthCode: DraftErrorCode,
) {
  return z
    .string()
    .trim()
    .min(1, emptyCode)
    .refine((text) => text.length <= maxLength, lengthCode);
}

/** Returns no entries for a message that can be sent. */
export function findDraftErrors(content: OutgoingMessage, maxRecipientCount: number): DraftErrors {
  const schema = z.object({
    recipients: z
      .array(z.custom<Recipient>())
      .min(1, 'noRecipients')
      .max(maxRecipientCount, 'tooManyRecipients'),
    subject: createTextSchema(MAX_SUBJECT_LENGTH, 'noSubject', 'subjectTooLong'),
    text: createTextSchema(MAX_TEXT_LENGTH, 'noText', 'textTooLong'),
  });
  const issues = schema.safeParse(content).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}
