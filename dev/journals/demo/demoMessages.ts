import { format } from 'date-fns';
import { pl } from 'date-fns/locale/pl';
import { orderBy } from 'es-toolkit';

import {
  addDaysToDate,
  getDatePart,
  toCalendarDate,
  toSchoolDateTime,
} from '../../../src/domain/schoolTime';
import { listSchoolDays } from './demoCalendar';
import { createFile } from './demoFiles';
import type { DemoClass, DemoMessage } from './demoSchool';
import { repeatItems, type GenerationContext } from './generationContext';
import {
  GENERAL_MESSAGES,
  RECENT_MESSAGES,
  SENT_MESSAGES,
  SUBJECT_MESSAGES,
  type MessageTemplate,
} from './messageTemplates';
import { getTeacherName, STAFF } from './staff';
import { findSyllabus } from './subjectCatalog';

const NEWEST_MESSAGE_AGE_MS = 70 * 60_000;
const RECENT_DAY_COUNT = 10;

interface PlannedMessage {
  template: MessageTemplate;
  sentAt: string;
  isUnread?: boolean;
}

function formatDeadline(sentDate: string, schoolDays: string[]): string {
  const earliestDate = addDaysToDate(sentDate, 7);
  const deadline = schoolDays.find((date) => date >= earliestDate) ?? earliestDate;
  return format(toCalendarDate(deadline), 'd MMMM', { locale: pl });
}

function planMessages(schoolDays: string[], context: GenerationContext): PlannedMessage[] {
  const { description, now, today, scale, random } = context;
  const pickDateTime = (date: string) => {
    const [hour, minute] = [random.getInteger(7, 19), random.getInteger(0, 59)];
    return `${date} ${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}:00`;
  };

  const recentMessages = RECENT_MESSAGES.map(({ ageDays, isUnread, ...template }) => ({
    template,
    isUnread,
    sentAt:
      ageDays === 0
        ? toSchoolDateTime(now - NEWEST_MESSAGE_AGE_MS)
        : pickDateTime(addDaysToDate(today, -ageDays)),
  }));

  const isYoungChild = ['descriptive', 'messagesOnly'].includes(description.content);
  const templates = [...GENERAL_MESSAGES, ...(isYoungChild ? [] : SUBJECT_MESSAGES)];
  const lastDate = addDaysToDate(today, -RECENT_DAY_COUNT);
  const dates = schoolDays.filter((date) => date <= lastDate);
  const olderMessages = repeatItems(dates, scale * 2)
    .filter(() => random.rollChance(isYoungChild ? 0.15 : 0.82))
    .map((date) => ({
      template: random.pickItem(random.rollChance(0.1) ? SENT_MESSAGES : templates),
      sentAt: pickDateTime(date),
    }));

  return [...recentMessages, ...olderMessages];
}

export function createMessages(schoolClass: DemoClass, context: GenerationContext): DemoMessage[] {
  const { description, random, createId } = context;
  const schoolDays = listSchoolDays(schoolClass);
  const subjects = schoolClass.subjects.filter(findSyllabus);

  function createMessage({ template, sentAt, isUnread }: PlannedMessage): DemoMessage {
    const { correspondent, fileName } = template;
    const subject = correspondent === 'subjectTeacher' ? random.pickItem(subjects) : undefined;
    const topics = subject && findSyllabus(subject)?.topics;
    const teacher =
      correspondent === 'tutor' || correspondent === 'subjectTeacher'
        ? (subject?.teacher ?? schoolClass.tutor)
        : STAFF[correspondent];
    const values: Record<string, string | undefined> = {
      student: description.firstName,
      teacher: getTeacherName(teacher),
      date: formatDeadline(getDatePart(sentAt), schoolDays),
      subject: subject?.name,
      topic: topics && random.pickItem(topics),
    };
    const fillText = (text: string) =>
      text.replace(/\{(\w+)\}/g, (_match, key: string) => values[key] ?? '');

    return {
      id: createId(),
      folder: SENT_MESSAGES.includes(template) ? 'sent' : 'inbox',
      correspondents: [teacher],
      subject: fillText(template.subject),
      html: fillText(template.html),
      sentAt,
      isRead: !isUnread,
      canReply: teacher.role !== 'secretary',
      files: fileName ? [createFile(createId(), fileName)] : [],
    };
  }

  // Ids grow with time, as on the real servers.
  return orderBy(planMessages(schoolDays, context), ['sentAt'], ['asc'])
    .map(createMessage)
    .reverse();
}
