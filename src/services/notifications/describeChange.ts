import { uniq } from 'es-toolkit';

import type { ChangeSummary, DetectedChange, Profile } from '../../domain/model';
import { collapseWhitespace, joinParts } from '../../domain/text';
import { formatLessonPosition } from '../../translations/lessonPosition';
import type { Localizer } from '../../translations/localizer';

interface ChangeDescription {
  /** What happened: `New grade`. */
  event: string;
  /** What it concerns: `Matematyka: 5`. */
  headline: string;
  /** The day, the teacher or the like. */
  detail: string | null;
}

/** `Zofia` or `Ada, Ewa` */
export function formatFirstNames(profiles: readonly Pick<Profile, 'studentName'>[]): string {
  const names = profiles.map(({ studentName }) => collapseWhitespace(studentName).split(' ')[0]);
  return uniq(names).join(', ');
}

function describeLesson(
  lesson: Extract<ChangeSummary, { kind: 'lesson' }>,
  localizer: Localizer,
): ChangeDescription {
  const { t } = localizer;
  const { state, subject, teacher, room, movedTo } = lesson;
  const details = [formatLessonPosition(lesson, localizer)];
  if (movedTo) {
    details.push(t('timetable.movedTo', { position: formatLessonPosition(movedTo, localizer) }));
  } else if (state === 'substitute') {
    details.push(joinParts([teacher, room && t('notifications.changes.room', { room })], ', '));
  }
  return {
    event: t(`notifications.changes.lesson.${movedTo ? 'shifted' : state}`),
    headline: subject,
    detail: joinParts(details),
  };
}

/** The wording of a change, in notifications and on the "What's new" screen. */
export function describeChange(
  { summary, isUpdate }: Pick<DetectedChange, 'summary' | 'isUpdate'>,
  localizer: Localizer,
): ChangeDescription {
  const { t } = localizer;
  const revision = isUpdate ? 'changed' : 'new';
  switch (summary.kind) {
    case 'grade':
      return {
        event: t(`notifications.changes.${revision}Grade.${summary.gradeKind}`),
        headline: joinParts([summary.subject, summary.value], ': '),
        detail: null,
      };
    case 'message':
      return {
        event: t('notifications.changes.newMessage'),
        headline: summary.subject || summary.senderName,
        detail: summary.subject ? summary.senderName : null,
      };
    case 'event':
      return {
        event: t(`notifications.changes.${revision}Event.${summary.type}`),
        headline: joinParts([summary.subject, summary.topic], ': '),
        detail: localizer.formatMediumDate(summary.date),
      };
    case 'note':
      return {
        event: isUpdate
          ? t('notifications.changes.changedNote')
          : t(`notifications.changes.newNote.${summary.category}`),
        headline: summary.text,
        detail: summary.teacher,
      };
    case 'lesson':
      return describeLesson(summary, localizer);
    case 'absence': {
      const position = formatLessonPosition(summary, localizer);
      return {
        event: t(`notifications.changes.absence.${summary.type}`),
        headline: summary.subject ?? position,
        detail: summary.subject === null ? null : position,
      };
    }
  }
}
