import { millisecondsInMinute } from 'date-fns/constants';

import type { Message, OutgoingMessage, Timestamp } from '../model';
import { toSchoolDateTime } from '../schoolTime';
import { collapseWhitespace } from '../text';
import { matchesPersonName } from './addressBook';
import type { SendAttempt } from './draft';

const MAX_CLOCK_SKEW_MS = 10 * millisecondsInMinute;

/** A preview can end in an ellipsis, or inside an HTML entity. */
const TRUNCATED_END_PATTERN = /(…|&#?\w*)$/;

function findSimilarMessages(
  sentMessages: readonly Message[],
  content: OutgoingMessage,
  startedAt: Timestamp,
): Message[] {
  const earliestDateTime = toSchoolDateTime(startedAt - MAX_CLOCK_SKEW_MS);
  const subject = collapseWhitespace(content.subject);
  const text = collapseWhitespace(content.text);
  return sentMessages.filter(
    (message) =>
      message.sentAt >= earliestDateTime &&
      collapseWhitespace(message.subject) === subject &&
      text.startsWith(message.preview.replace(TRUNCATED_END_PATTERN, '')) &&
      // LIBRUS lists only the first recipient.
      message.recipientNames.every((name) =>
        content.recipients.some((recipient) => matchesPersonName(recipient, name)),
      ),
  );
}

export function createSendAttempt(
  content: OutgoingMessage,
  sentMessages: readonly Message[],
  startedAt: Timestamp,
): SendAttempt {
  const earlierMessages = findSimilarMessages(sentMessages, content, startedAt);
  return { content, startedAt, earlierMessageIds: earlierMessages.map(({ id }) => id) };
}

/** An unanswered request yields no message id, so the attempt is recognised by its content. */
export function isAttemptDelivered(
  attempt: SendAttempt,
  sentMessages: readonly Message[],
): boolean {
  return findSimilarMessages(sentMessages, attempt.content, attempt.startedAt).some(
    ({ id }) => !attempt.earlierMessageIds.includes(id),
  );
}
