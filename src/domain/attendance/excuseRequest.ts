import { format } from 'date-fns/format';
import { pl } from 'date-fns/locale/pl';
import { compact, isNotNil, uniq } from 'es-toolkit';

import { sortByDate } from '../collections';
import type { Student } from '../model';
import { toCalendarDate } from '../schoolTime';
import { joinParts } from '../text';
import type { AttendanceDay } from './attendanceSummary';

type ExcusedStudent = Pick<
  Student,
  'studentName' | 'className' | 'accountHolderName' | 'formTutorName'
>;

function describeDay({ date, entries }: AttendanceDay): string {
  const dateText = format(toCalendarDate(date), "d MMMM yyyy 'r.' (EEEE)", { locale: pl });
  const slots = uniq(entries.map(({ slot }) => slot).filter(isNotNil));
  if (slots.length === 0) return `– ${dateText}`;
  return `– ${dateText}, ${slots.length === 1 ? 'lekcja' : 'lekcje'} nr ${slots.join(', ')}`;
}

/** The draft is Polish in every app language, because a Polish teacher reads it. */
export function createExcuseRequest(student: ExcusedStudent, days: readonly AttendanceDay[]) {
  const { studentName, className, accountHolderName, formTutorName } = student;
  const childDescription = joinParts([studentName, className && `klasa ${className}`], ', ');
  const paragraphs = [
    ['Dzień dobry,'],
    [
      `proszę o usprawiedliwienie nieobecności mojego dziecka (${childDescription}):`,
      ...sortByDate(days).map(describeDay),
    ],
    compact(['Z poważaniem', accountHolderName]),
  ];
  return {
    recipientName: formTutorName,
    subject: `Usprawiedliwienie nieobecności – ${studentName}`,
    text: paragraphs.map((lines) => lines.join('\n')).join('\n\n'),
  };
}
