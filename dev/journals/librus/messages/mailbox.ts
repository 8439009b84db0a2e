import type { HttpResponse } from '../../../../src/platform/network/sendRequest';
import type { DemoMessage, DemoStudent, DemoTeacher, PersonName } from '../../demo/demoSchool';
import type { Account } from '../accounts';
import { createJson, type ServerRequest } from '../http';
import type { ServerState } from '../serverState';

export interface Mailbox {
  account: Account;
  student: DemoStudent;
  state: ServerState;
}

export type MailboxHandler = (request: ServerRequest, mailbox: Mailbox) => HttpResponse;

export function createMessagesError(status: number, code: string, field = ''): HttpResponse {
  return createJson({ code, errors: [{ code, message: code, field }] }, status);
}

export function getOwnerName({ account, student: { description } }: Mailbox): PersonName {
  return account.role === 'parent' ? description.parent : description;
}

/** An account id differs from the gateway's `Users` id. */
export function getStaffAccountId(teacher: DemoTeacher): string {
  return String(2_000_000 + teacher.id);
}

export function formatListedName({ firstName, lastName }: PersonName): string {
  return `${lastName} ${firstName}`.trim();
}

export function listMessages({ account, student, state }: Mailbox, folder?: DemoMessage['folder']) {
  return student.getYear().messages.filter((message) => {
    const author = state.messageAuthors.get(message);
    return (!folder || message.folder === folder) && (!author || author === account);
  });
}
