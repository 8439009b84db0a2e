import { DomUtils, parseDocument } from 'htmlparser2';

import { toSchoolDate, toSchoolDateTime } from '../../../src/domain/schoolTime';
import type { FakeJournalOptions } from '../fakeJournal';
import type { DemoMessage, DemoStudent, DemoStudentDescription, DemoYear } from './demoSchool';
import { createDemoYear } from './demoYear';
import { createIdSequence } from './generationContext';
import { createRecordControls } from './recordControls';
import { getTeacherName } from './staff';

/** Above every generated id. */
const FIRST_ADDED_ID = 100_000_000;

function renderText(html: string): string {
  return DomUtils.textContent(parseDocument(html.replace(/<br\s*\/?>/gi, '\n')));
}

export function createDemoStudent(
  description: DemoStudentDescription,
  { getNow, seed, scale }: FakeJournalOptions,
  onRevokeAccess: () => void,
): DemoStudent {
  const createdAt = getNow();
  const createId = createIdSequence(FIRST_ADDED_ID);
  const getDateTime = () => toSchoolDateTime(getNow());
  const sentMessages: DemoMessage[] = [];
  let year: DemoYear | undefined;
  const getYear = () => (year ??= createDemoYear(description, { seed, scale, now: createdAt }));

  return {
    description,
    getYear,
    sendMessage({ recipients, subject, html }) {
      const message: DemoMessage = {
        id: createId(),
        folder: 'sent',
        correspondents: recipients,
        subject,
        html,
        sentAt: getDateTime(),
        isRead: true,
        canReply: false,
        files: [],
      };
      getYear().messages.unshift(message);
      sentMessages.push(message);
      return message;
    },
    controls: {
      ...createRecordControls({ getYear, getDateTime, createId }),
      startNextSchoolYear() {
        const nextDescription = { ...description, classLevel: getYear().classLevel + 1 };
        const nextYear = createDemoYear(nextDescription, { seed, scale, now: getNow() });
        year = { ...nextYear, grades: [], behaviourGrades: [], notes: [], messages: [] };
      },
      endEnrolment() {
        getYear().enrolmentEndDate = toSchoolDate(getNow());
      },
      revokeAccess: onRevokeAccess,
      getSentMessages: () =>
        sentMessages.map(({ correspondents, subject, html }) => ({
          recipientNames: correspondents.map(getTeacherName),
          subject,
          text: renderText(html),
        })),
    },
  };
}
