import { addDaysToDate, toSchoolDate } from '../../../../src/domain/schoolTime';
import type { DemoMessage } from '../../demo/demoSchool';
import { StatusError } from '../api/apiErrors';
import { authorizeAccess, type ApiRequest, type PupilRequest } from '../api/apiRequest';
import { deriveUuid } from '../identifiers';
import { toAttachment } from '../storage';
import { toDateFields } from './dateFields';
import { getOwnBox, getTeacherBox, type MessageBox } from './messageBoxes';

/** A demo message with the state that it has in one box. */
export interface BoxMessage extends DemoMessage {
  key: string;
  threadKey: string;
  readAt: string | null;
  isTrashed: boolean;
}

export function authorizeBox(apiRequest: ApiRequest, boxKey: string): PupilRequest {
  const boxRequest = authorizeAccess(
    apiRequest,
    (access) => getOwnBox(access).GlobalKey === boxKey,
  );
  if (!boxRequest.account.isPaid) throw new StatusError(111);
  return boxRequest;
}

/** Only this journal has attachments that are web pages, so the demo data lacks one. */
function createSharedDirectoryMessage({ state, year }: PupilRequest): DemoMessage {
  return {
    id: 0,
    folder: 'inbox',
    correspondents: [year.tutor],
    subject: 'Zdjęcia z wycieczki',
    html: '<p>Dzień dobry,</p><p>udostępniam folder ze zdjęciami z naszej wycieczki.</p>',
    sentAt: `${addDaysToDate(toSchoolDate(state.createdAt), -6)} 16:20:00`,
    isRead: true,
    canReply: true,
    files: [{ id: 0, name: 'Album klasowy', contentType: 'text/html', bytes: new Uint8Array() }],
  };
}

export function toBoxMessage(boxRequest: PupilRequest, message: DemoMessage): BoxMessage {
  const key = deriveUuid(
    boxRequest.account.name,
    boxRequest.pupil.name,
    message.id,
    message.sentAt,
  );
  const messageState = boxRequest.state.messageStates.get(key);
  return {
    ...message,
    key,
    threadKey: messageState?.threadKey ?? deriveUuid('thread', key),
    readAt: messageState?.readAt ?? (message.isRead ? message.sentAt : null),
    isTrashed: messageState?.isTrashed ?? false,
  };
}

export function listBoxMessages(boxRequest: PupilRequest): BoxMessage[] {
  const { state, year } = boxRequest;
  const boxKey = getOwnBox(boxRequest).GlobalKey;
  return [...year.messages, createSharedDirectoryMessage(boxRequest)]
    .filter((message) => (state.senderBoxKeys.get(message) ?? boxKey) === boxKey)
    .map((message) => toBoxMessage(boxRequest, message));
}

export function toMessageRow(boxRequest: PupilRequest, message: BoxMessage) {
  const { pupil } = boxRequest;
  const { switches } = boxRequest.state;
  const ownBox = getOwnBox(boxRequest);
  const teacherBoxes = message.correspondents.map((teacher) =>
    getTeacherBox(pupil.school, teacher),
  );
  const isReceived = message.folder === 'inbox';
  const hasRead = message.readAt !== null;
  const toReceiver = (box: MessageBox) => ({
    ...box,
    HasRead: switches.hasReadFormat === 'number' ? Number(hasRead) : hasRead,
    Extras: null,
  });
  return {
    Id: message.key,
    GlobalKey: deriveUuid('global', message.key),
    ThreadKey: message.threadKey,
    Subject: message.subject,
    Content: message.html,
    ...toDateFields(switches, 'SentAt', 'DateSent', message.sentAt),
    ...toDateFields(switches, 'ReadAt', 'DateRead', isReceived ? message.readAt : null),
    Sender: { ...(isReceived ? teacherBoxes[0] : ownBox), HasRead: null, Extras: null },
    Receiver: (isReceived ? [ownBox] : teacherBoxes).map(toReceiver),
    Attachments: message.files.map((file) => toAttachment(pupil, file)),
    Withdrawn: false,
    Status: 1,
    Importance: null,
  };
}
