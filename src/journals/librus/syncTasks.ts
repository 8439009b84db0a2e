import { once } from 'es-toolkit';

import type { DateString, MessageFolder, Resource } from '../../domain/model';
import type { StudentContext } from '../journalAdapter';
import type { RecordBatch, ResourceTask, SyncTask } from '../syncTask';
import { resolveIfOffered } from './api/responses';
import { loadMessagePage } from './messages/messageList';
import type { MessagesApi } from './messages/messagesApi';
import { loadAgenda, loadMeetings } from './resources/agenda';
import { loadAnnouncements } from './resources/announcements';
import { loadAttendance } from './resources/attendance';
import { loadExtraClasses } from './resources/extraClasses';
import { loadClassFreeDays, loadSchoolFreeDays } from './resources/freeDays';
import { loadBehaviourEntries, loadBehaviourGrades } from './resources/grades/behaviourGrades';
import { loadSkillGrades, loadTextGrades } from './resources/grades/descriptiveGrades';
import { loadMarks } from './resources/grades/marks';
import { loadPartialGrades } from './resources/grades/partialGrades';
import { loadPointGrades } from './resources/grades/pointGrades';
import { loadHomework } from './resources/homework';
import { loadLuckyNumbers } from './resources/luckyNumber';
import { loadNotes } from './resources/notes';
import { loadLessons } from './resources/timetable';
import { getStartYear } from './schoolYear';
import type { TaskContext } from './taskContext';

type Loader<R extends Resource> = (context: TaskContext) => Promise<RecordBatch<R>>;

const LAST_EARLY_EDUCATION_LEVEL = 3;

/** The year comes from the date, since the stored student can still be in last year's class. */
function createYearTask<R extends Resource>(
  context: TaskContext,
  resource: R,
  load: Loader<R>,
  refresh: SyncTask['refresh'] = 'routine',
): ResourceTask<R> {
  const scopeKey = `${resource}:${getStartYear(context.today)}`;
  return { resource, scopeKey, refresh, load: () => load(context) };
}

function markSupplementary<R extends Resource>(
  task: ResourceTask<R>,
  partName: string,
): ResourceTask<R> {
  return { ...task, scopeKey: `${task.scopeKey}:${partName}`, isSupplementary: true };
}

function createLessonsTask(context: TaskContext, weekStart: DateString): ResourceTask<'lessons'> {
  return {
    resource: 'lessons',
    scopeKey: `lessons:${weekStart}`,
    weekStart,
    refresh: 'routine',
    load: () => loadLessons(context, weekStart),
  };
}

function createExtraClassesTask(context: TaskContext, weekStart: DateString): SyncTask {
  return {
    ...markSupplementary(createLessonsTask(context, weekStart), 'extra'),
    refresh: 'daily',
    load: () => loadExtraClasses(context, weekStart),
  };
}

/** A kind that the student should not have is still checked daily, in case the settings mislead. */
function createOtherGradeTasks(context: TaskContext): SyncTask[] {
  const { hasPointGrades, hasDescriptiveGrades } = context.reference;
  const isEarlyEducation = (context.student.classLevel ?? 0) <= LAST_EARLY_EDUCATION_LEVEL;
  const createTask = (partName: string, load: Loader<'grades'>, isRoutine: boolean) =>
    markSupplementary(
      createYearTask(context, 'grades', load, isRoutine ? 'routine' : 'daily'),
      partName,
    );

  return [
    createTask('points', loadPointGrades, hasPointGrades),
    createTask('skills', loadSkillGrades, hasDescriptiveGrades),
    createTask('text', loadTextGrades, true),
    ...(isEarlyEducation ? [createTask('partial', loadPartialGrades, true)] : []),
    createTask('behaviour', loadBehaviourGrades, true),
    createTask('behaviourEntries', loadBehaviourEntries, !isEarlyEducation),
  ];
}

export function createMessagePageTask(
  messagesApi: MessagesApi,
  context: StudentContext,
  folder: MessageFolder,
  pageNumber: number,
): SyncTask {
  const task: ResourceTask<MessageFolder> = {
    resource: folder,
    scopeKey: `${folder}:page${pageNumber}`,
    refresh: 'routine',
    load: () => loadMessagePage(messagesApi, context, folder, pageNumber),
  };
  // Both folders have one record type, which the compiler cannot derive from the union.
  return task as SyncTask;
}

export function createWeekTasks(context: TaskContext, weekStart: DateString): SyncTask[] {
  if (!context.student.features.includes('lessons')) return [];
  return [createLessonsTask(context, weekStart), createExtraClassesTask(context, weekStart)];
}

export function createSyncTasks(
  context: TaskContext,
  messagesApi: MessagesApi,
  weekStarts: DateString[],
): SyncTask[] {
  const getAgenda = once(() => loadAgenda(context));
  const loadNewMeetings = () => loadMeetings(context, () => resolveIfOffered(getAgenda()));

  const tasks: SyncTask[] = [
    ...weekStarts.map((weekStart) => createLessonsTask(context, weekStart)),
    createYearTask(context, 'grades', loadMarks),
    // The handoff starts a chain of three requests, so it must be among the first five to leave.
    createMessagePageTask(messagesApi, context, 'inbox', 1),
    createYearTask(context, 'tests', getAgenda),
    createYearTask(context, 'homework', loadHomework),
    createYearTask(context, 'luckyNumbers', loadLuckyNumbers),
    createYearTask(context, 'freeDays', loadSchoolFreeDays, 'daily'),
    markSupplementary(createYearTask(context, 'freeDays', loadClassFreeDays, 'daily'), 'class'),
    ...weekStarts.map((weekStart) => createExtraClassesTask(context, weekStart)),
    ...createOtherGradeTasks(context),
    markSupplementary(createYearTask(context, 'tests', loadNewMeetings, 'daily'), 'meetings'),
    createYearTask(context, 'notes', loadNotes),
    createYearTask(context, 'attendance', loadAttendance),
    createYearTask(context, 'announcements', loadAnnouncements),
    createMessagePageTask(messagesApi, context, 'sent', 1),
  ];
  return tasks.filter(({ resource }) => context.student.features.includes(resource));
}
