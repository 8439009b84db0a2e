import type { DateTimeString } from './time';

export type MessageFolder = 'inbox' | 'sent';

export interface TextSpan {
  /** May contain line breaks. */
  text: string;
  isBold?: true;
  isItalic?: true;
  /** Always an https URL. */
  linkUrl?: string;
}

export interface TextBlock {
  spans: TextSpan[];
  /** The bullet or number of a list item, such as `•` or `2.`. */
  listMarker?: string;
}

/** Journal HTML reduced to the formatting that native text can display. */
export type RichText = TextBlock[];

export interface Attachment {
  /** Unique within a profile, and stable across syncs. */
  id: string;
  name: string;
  size: number | null;
  /** Tells the adapter how to download the file. */
  remoteRef: string;
}

export interface Message {
  /** Unique across both folders. */
  id: string;
  folder: MessageFolder;
  senderName: string;
  recipientNames: string[];
  subject: string;
  /** The start of the body, as one line of plain text. */
  preview: string;
  sentAt: DateTimeString;
  /** Always true in the `sent` folder. */
  isRead: boolean;
  hasAttachments: boolean;
  /** Tells the adapter how to open the message. */
  remoteRef: string;
}

export interface Recipient {
  id: string;
  name: string;
  /** The heading that the address book lists this person under. */
  group: 'formTutors' | 'teachers' | 'staff' | 'parents' | 'students' | 'other';
  /** A subject or job title. */
  description: string | null;
  /** Tells the adapter how to address this person. */
  remoteRef: string;
}

export interface MessageBody {
  /** The id of its `Message`. */
  id: string;
  content: RichText;
  recipientNames: string[];
  attachments: Attachment[];
  /** Null when the journal forbids a reply. */
  reply: { recipient: Recipient; threadRef: string } | null;
}

export interface OutgoingMessage {
  recipients: Recipient[];
  subject: string;
  /** Plain text; the adapter escapes it. */
  text: string;
  /** `MessageBody.reply.threadRef` of the message being answered. */
  threadRef: string | null;
}
