import { useTranslation } from 'react-i18next';

import { useProfileId } from '../../components/app/ProfileScope';
import { findStaffMember } from '../../domain/messages/addressBook';
import type { DraftContext } from '../../domain/messages/draft';
import {
  createForwardSubject,
  createReplySubject,
  toOutgoingText,
} from '../../domain/messages/quotation';
import type { Message, MessageBody, OutgoingMessage } from '../../domain/model';
import { useAppSelector } from '../../store/hooks';
import { selectCollection } from '../../store/journal/journalSelectors';
import { selectMessage, selectMessageBody } from '../../store/messages/messageSelectors';
import { useFormatters } from '../../translations/useFormatters';

const EMPTY_CONTENT: OutgoingMessage = { recipients: [], subject: '', text: '', threadRef: null };

export interface OriginalMessage {
  message: Message;
  body: MessageBody;
}

/** The message being answered or forwarded, while it is stored. */
export function useOriginalMessage(context: DraftContext): OriginalMessage | null {
  const profileId = useProfileId();
  const messageId = context.replyToMessageId ?? context.forwardMessageId ?? '';
  const message = useAppSelector((state) => selectMessage(state, profileId, messageId));
  const body = useAppSelector((state) => selectMessageBody(state, profileId, messageId));
  return message && body ? { message, body } : null;
}

/** What the form holds until the user edits it. */
export function useInitialContent(context: DraftContext): OutgoingMessage {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const profileId = useProfileId();
  const original = useOriginalMessage(context);
  const addressBook = useAppSelector((state) => selectCollection(state, profileId, 'recipients'));

  if (original && context.replyToMessageId !== undefined) {
    const { reply } = original.body;
    return {
      ...EMPTY_CONTENT,
      recipients: reply ? [reply.recipient] : [],
      subject: createReplySubject(original.message.subject),
      threadRef: reply?.threadRef ?? null,
    };
  }
  if (original) {
    const { senderName, sentAt, subject } = original.message;
    const heading = t('messages.compose.forwardHeading', {
      name: senderName,
      date: formatDateTime(sentAt),
      subject,
    });
    const text = `\n\n${heading}\n\n${toOutgoingText(original.body.content)}`;
    return { ...EMPTY_CONTENT, subject: createForwardSubject(subject), text };
  }
  if (!context.initialValues) return EMPTY_CONTENT;

  const { recipientName, subject, text } = context.initialValues;
  const recipient = recipientName === null ? null : findStaffMember(addressBook, recipientName);
  return { ...EMPTY_CONTENT, recipients: recipient ? [recipient] : [], subject, text };
}
