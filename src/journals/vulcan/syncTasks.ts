import { partition } from 'es-toolkit';

import type { DateString } from '../../domain/model';
import type { SyncTask } from '../syncTask';
import type { PupilClient } from './api/pupilClient';
import { createAnnouncementsTask } from './resources/announcements';
import { createAttendanceTasks } from './resources/attendance';
import { createExamTasks } from './resources/exams';
import { createFreeDaysTask } from './resources/freeDays';
import { createBehaviourTasks, createGradeTasks } from './resources/grades';
import { createHomeworkTasks } from './resources/homework';
import { createLuckyNumberTask } from './resources/luckyNumber';
import { createMeetingsTask } from './resources/meetings';
import { createMessagePageTask, createMessageWindowTask } from './resources/messageTasks';
import { createNotesTask } from './resources/notes';
import { createSummaryTasks } from './resources/summaries';
import { createTimetableTasks } from './resources/timetable';

/** With the pupil list, the first four routine requests make up the first round trip. */
export function createSyncTasks(client: PupilClient, weekStarts: DateString[]): SyncTask[] {
  const tasks: SyncTask[] = [
    ...createTimetableTasks(client, weekStarts, 'lessons'),
    ...createGradeTasks(client),
    createMessagePageTask(client, 'inbox', 1),
    ...createTimetableTasks(client, weekStarts, 'extraClasses'),
    ...createExamTasks(client),
    ...createHomeworkTasks(client),
    createLuckyNumberTask(client),
    ...createSummaryTasks(client),
    createFreeDaysTask(client),
    ...createAttendanceTasks(client),
    createNotesTask(client),
    createMeetingsTask(client),
    createAnnouncementsTask(client),
    createMessagePageTask(client, 'sent', 1),
    createMessageWindowTask(client, 'inbox'),
    createMessageWindowTask(client, 'sent'),
    ...createBehaviourTasks(client),
  ];
  const { features } = client.context.student;
  const offeredTasks = tasks.filter(({ resource }) => features.includes(resource));
  return partition(offeredTasks, ({ refresh }) => refresh === 'routine').flat();
}

export function createWeekTasks(client: PupilClient, weekStart: DateString): SyncTask[] {
  return [
    ...createTimetableTasks(client, [weekStart], 'lessons'),
    ...createTimetableTasks(client, [weekStart], 'extraClasses'),
  ];
}
