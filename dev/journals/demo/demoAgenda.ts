import { uniq } from 'es-toolkit';

import { addDaysToDate } from '../../../src/domain/schoolTime';
import { createFile } from './demoFiles';
import type { DemoHomework, DemoLesson, DemoTeacher, DemoTest } from './demoSchool';
import { repeatItems, type GenerationContext } from './generationContext';
import { getCyclicItem } from './random';
import { findSyllabus } from './subjectCatalog';

type EntryKind = 'test' | 'quiz' | 'homework';

/** The next five school days are fixed, so that the first screens are full for every seed. */
const UPCOMING_ENTRIES = [
  { dayIndex: 0, minSlot: 2, kind: 'homework' },
  { dayIndex: 0, minSlot: 4, kind: 'quiz' },
  { dayIndex: 1, minSlot: 2, kind: 'test' },
  { dayIndex: 2, minSlot: 1, kind: 'homework', fileName: 'Karta pracy.pdf' },
  { dayIndex: 3, minSlot: 4, kind: 'homework' },
  { dayIndex: 4, minSlot: 1, kind: 'quiz' },
] as const;

const HOMEWORK_INSTRUCTIONS = [
  'Proszę wykonać w zeszycie. Sprawdzamy na początku lekcji.',
  'Pracę wykonujemy samodzielnie, na osobnej, podpisanej kartce.',
  'Kto nie skończył na lekcji, kończy w domu.\nDla chętnych: zadanie z gwiazdką.',
  'Przed rozpoczęciem proszę przeczytać notatkę z ostatniej lekcji.',
  'Osoby nieobecne uzupełniają pracę w ciągu tygodnia od powrotu do szkoły.',
];

const CLASS_EVENTS = [
  { dayOffset: -33, topic: 'Wyjście do teatru. Zbiórka o 8:30 przy szatni.' },
  { dayOffset: 7, topic: 'Zebranie z rodzicami, godz. 17:30' },
  { dayOffset: 14, topic: 'Wycieczka do Wieliczki' },
];

export function createAgenda(
  lessons: DemoLesson[],
  tutor: DemoTeacher,
  context: GenerationContext,
) {
  const { today, scale, random, createId } = context;
  const tests: DemoTest[] = [];
  const homework: DemoHomework[] = [];

  function getAddedDate(date: string, noticeDayCount: number): string {
    const addedDate = addDaysToDate(date, -noticeDayCount);
    return addedDate < today ? addedDate : addDaysToDate(today, -1);
  }

  function addEntry(lesson: DemoLesson, kind: EntryKind, topicIndex: number, fileName?: string) {
    const { subject, date, slot } = lesson;
    const syllabus = findSyllabus(subject);
    if (!syllabus) return;
    const entry = { id: createId(), subject, date };
    if (kind === 'homework') {
      homework.push({
        ...entry,
        addedDate: getAddedDate(date, 3),
        topic: getCyclicItem(syllabus.assignments, topicIndex),
        text: random.pickItem(HOMEWORK_INSTRUCTIONS),
        files: fileName ? [createFile(createId(), fileName)] : [],
      });
    } else {
      const topic = getCyclicItem(syllabus.topics, topicIndex);
      const addedDate = getAddedDate(date, 7);
      tests.push({ ...entry, kind, slot, teacher: subject.teacher, topic, addedDate });
    }
  }

  const lastDate = addDaysToDate(today, 21);
  const candidates = lessons.filter(
    ({ date, change, subject }) => date <= lastDate && !change && findSyllabus(subject),
  );
  const dates = uniq(candidates.map(({ date }) => date));
  const upcomingDates = dates.filter((date) => date >= today).slice(0, 5);

  for (const entry of UPCOMING_ENTRIES) {
    const dayLessons = candidates.filter(({ date }) => date === upcomingDates[entry.dayIndex]);
    const lesson = dayLessons.find(({ slot }) => slot >= entry.minSlot) ?? dayLessons[0];
    if (lesson) addEntry(lesson, entry.kind, 0, 'fileName' in entry ? entry.fileName : undefined);
  }

  const lastPastLesson = candidates.findLast(({ date }) => date < today);
  if (lastPastLesson) addEntry(lastPastLesson, 'homework', 1);

  const otherLessons = candidates.filter(
    (lesson) => !upcomingDates.includes(lesson.date) && lesson !== lastPastLesson,
  );
  for (const lesson of repeatItems(otherLessons, scale)) {
    if (!random.rollChance(0.33)) continue;
    const kind = random.rollChance(0.7) ? 'homework' : random.pickItem(['test', 'quiz'] as const);
    const fileName = random.rollChance(0.1) ? 'Materiały do lekcji.pdf' : undefined;
    // Homework is set only days ahead, unlike tests.
    if (kind !== 'homework' || lesson.date < today) {
      addEntry(lesson, kind, random.getInteger(1, 60), fileName);
    }
  }

  for (const { dayOffset, topic } of CLASS_EVENTS) {
    const date = addDaysToDate(today, dayOffset);
    if (!dates.includes(date)) continue;
    const event = { date, topic, teacher: tutor, addedDate: getAddedDate(date, 14) };
    tests.push({ ...event, id: createId(), kind: 'other', subject: null, slot: null });
  }

  return { tests, homework };
}
