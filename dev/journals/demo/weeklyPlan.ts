import type { DemoBell, DemoPlanEntry, DemoStudentDescription, DemoSubject } from './demoSchool';
import { STAFF } from './staff';
import { SUBJECT_CATALOG, type SubjectKey } from './subjectCatalog';

export const BELLS: DemoBell[] = (
  [
    ['07:10', '07:55'],
    ['08:00', '08:45'],
    ['08:55', '09:40'],
    ['10:00', '10:45'],
    ['10:55', '11:40'],
    ['11:50', '12:35'],
    ['12:55', '13:40'],
    ['13:50', '14:35'],
    ['14:45', '15:30'],
    ['15:40', '16:25'],
  ] as const
).map(([startTime, endTime], slot) => ({ slot, startTime, endTime }));

export function getBell(slot: number): DemoBell {
  const bell = BELLS[slot];
  if (!bell) throw new Error(`slot must be from 0 to ${BELLS.length - 1}, got ${slot}`);
  return bell;
}

/** A row per weekday and a cell per slot, from slot 1. An array holds parallel groups. */
type PlanGrid = (SubjectKey | SubjectKey[])[][];

const EARLY_PLAN: PlanGrid = [
  ['ew', 'ew', 'ew', 'ang', 'wf'],
  ['ew', 'ew', 'ew', 'ew', 'rel'],
  ['ew', 'ew', 'ew', 'wf', 'inf'],
  ['ew', 'ew', 'ang', 'ew', 'rel'],
  ['ew', 'ew', 'ew', 'ew', 'wf'],
];

const MIDDLE_PLAN: PlanGrid = [
  ['mat', 'pol', 'ang', 'przyr', 'wf'],
  ['pol', 'hist', 'mat', 'wf', 'muz', 'rel'],
  ['przyr', 'mat', 'pol', 'ang', 'inf'],
  [[], 'pol', 'wf', 'mat', 'tech', 'wych'],
  ['ang', 'wf', 'pol', 'plast', 'rel'],
];

const UPPER_PLAN: PlanGrid = [
  ['pol', 'mat', 'fiz', 'ang', 'wf', 'geo', ['rel', 'etyka']],
  ['chem', 'pol', 'mat', 'hist', 'inf', 'niem', 'wf'],
  ['ang', 'pol', 'mat', 'biol', 'hist', 'wf'],
  [[], 'fiz', 'chem', 'pol', 'niem', 'geo', 'biol', 'muz'],
  ['mat', 'ang', 'pol', 'wf', 'wych', 'plast', 'mat'],
];

const GROUP_NAMES: Partial<Record<SubjectKey, string>> = {
  inf: 'grupa 1',
  rel: 'religia',
  etyka: 'etyka',
};

function selectPlanGrid({ content, classLevel }: DemoStudentDescription): PlanGrid {
  if (content === 'messagesOnly') return [];
  if (content === 'descriptive') return EARLY_PLAN;
  return classLevel >= 4 && classLevel <= 6 ? MIDDLE_PLAN : UPPER_PLAN;
}

export function createWeeklyPlan(description: DemoStudentDescription, firstSubjectId: number) {
  const subjects = new Map<SubjectKey, DemoSubject>();

  function getSubject(shortName: SubjectKey): DemoSubject {
    const [name, teacherKey, room] = SUBJECT_CATALOG[shortName];
    const id = firstSubjectId + subjects.size;
    const subject = subjects.get(shortName) ?? {
      id,
      name,
      shortName,
      teacher: STAFF[teacherKey],
      room,
    };
    subjects.set(shortName, subject);
    return subject;
  }

  const weeklyPlan = selectPlanGrid(description).flatMap((cells, dayIndex) =>
    cells.flatMap((cell, cellIndex) =>
      [cell].flat().map((subjectKey): DemoPlanEntry => ({
        ...getBell(cellIndex + 1),
        weekday: dayIndex + 1,
        subject: getSubject(subjectKey),
        groupName: GROUP_NAMES[subjectKey] ?? null,
      })),
    ),
  );
  return { weeklyPlan, subjects: [...subjects.values()] };
}
