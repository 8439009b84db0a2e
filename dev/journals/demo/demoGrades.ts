import { clamp, meanBy, sortBy } from 'es-toolkit';

import { addDaysToDate } from '../../../src/domain/schoolTime';
import { getTerm } from './demoCalendar';
import type {
  DemoBehaviourGrade,
  DemoCalendar,
  DemoClass,
  DemoGrade,
  DemoLesson,
  DemoSubject,
} from './demoSchool';
import { createIdSequence, repeatItems, type GenerationContext } from './generationContext';
import { getCyclicItem } from './random';
import { findSyllabus } from './subjectCatalog';

type GradeFields = Pick<DemoGrade, 'subject' | 'date' | 'value'> & Partial<DemoGrade>;

const UNGRADED_SUBJECTS = ['wych', 'etyka'];
const POINT_SUBJECTS = ['fiz', 'chem'];
const SCALE = ['2', '2+', '3-', '3', '3+', '4-', '4', '4', '4+', '5-', '5', '5', '5', '5+', '6'];

const ACADEMIC_CATEGORIES = [
  { category: 'Sprawdzian', weight: 3 },
  { category: 'Kartkówka', weight: 2 },
  { category: 'Odpowiedź ustna', weight: 2 },
  { category: 'Praca na lekcji', weight: 1 },
];
const PRACTICAL_CATEGORIES = [
  { category: 'Ćwiczenia praktyczne', weight: 2 },
  { category: 'Aktywność', weight: 1 },
];
const UNCOUNTED_MARKS = [
  { value: '+', category: 'Aktywność', weight: 0 },
  { value: 'np', category: 'Nieprzygotowanie', weight: 0 },
];
const DESCRIPTIONS = [
  'Pracuje samodzielnie i starannie. Tak trzymaj!',
  'Chętnie zgłasza się do odpowiedzi i uważnie słucha poleceń.',
  'Robi wyraźne postępy. Warto codziennie poćwiczyć kilka minut w domu.',
  'Zgodnie współpracuje w grupie i doprowadza zadania do końca.',
  'Opanowuje nowy materiał, czasem potrzebuje jeszcze podpowiedzi nauczyciela.',
];

/** Proposals appear nearly a month before the end of a term, and awarded grades a week before. */
function listSummaryDates(calendar: DemoCalendar, today: string) {
  const { firstTermEndDate, endDate } = calendar;
  const summaries = [
    { kind: 'proposedTerm', category: 'Przewidywana śródroczna', end: firstTermEndDate, days: 26 },
    { kind: 'term', category: 'Śródroczna', end: firstTermEndDate, days: 9 },
    { kind: 'proposedFinal', category: 'Przewidywana roczna', end: endDate, days: 25 },
    { kind: 'final', category: 'Roczna', end: endDate, days: 7 },
  ] as const;
  return summaries
    .map(({ kind, category, end, days }) => ({ kind, category, date: addDaysToDate(end, -days) }))
    .filter(({ date }) => date <= today);
}

export function createGrade(calendar: DemoCalendar, id: number, fields: GradeFields): DemoGrade {
  return {
    id,
    kind: 'normal',
    maxPoints: null,
    weight: 1,
    category: 'Praca na lekcji',
    comment: null,
    term: getTerm(calendar, fields.date),
    retakenGradeId: null,
    ...fields,
  };
}

function pickAssessment(subject: DemoSubject, { description, random }: GenerationContext) {
  if (description.content === 'descriptive') {
    const value = random.pickItem(DESCRIPTIONS);
    return { kind: 'descriptive', value, category: 'Ocena bieżąca', weight: 0 } as const;
  }
  if (random.rollChance(0.06)) return random.pickItem(UNCOUNTED_MARKS);

  const syllabus = findSyllabus(subject);
  const category = random.pickItem(syllabus ? ACADEMIC_CATEGORIES : PRACTICAL_CATEGORIES);
  const comment = syllabus && random.rollChance(0.7) ? random.pickItem(syllabus.topics) : null;
  if (description.content === 'points' && POINT_SUBJECTS.includes(subject.shortName)) {
    const value = String(random.getInteger(22, 40) / 2);
    return { ...category, comment, kind: 'points', value, maxPoints: 20 } as const;
  }
  const typicalIndex = syllabus ? 6 + ((subject.id * 7 + description.id) % 6) : 12;
  const scaleIndex = clamp(typicalIndex + random.getInteger(-4, 4), 0, SCALE.length - 1);
  return { ...category, comment, value: getCyclicItem(SCALE, scaleIndex) };
}

export function createGrades(
  schoolClass: DemoClass,
  heldLessons: DemoLesson[],
  context: GenerationContext,
): DemoGrade[] {
  const { description, random, scale, today } = context;
  const createId = createIdSequence(1);
  const grades: DemoGrade[] = [];
  const addGrade = (fields: GradeFields) => {
    const grade = createGrade(schoolClass, createId(), fields);
    grades.push(grade);
    return grade;
  };
  const listDates = (subject: DemoSubject) =>
    heldLessons.filter((lesson) => lesson.subject === subject).map(({ date }) => date);

  function addFixedGrades(subject: DemoSubject) {
    const dates = listDates(subject);
    const testDate = dates.at(-14) ?? schoolClass.startDate;
    const quizDate = dates.at(-5) ?? schoolClass.startDate;
    addGrade({ subject, date: testDate, value: '5', weight: 2, category: 'Sprawdzian' });
    addGrade({ subject, date: quizDate, value: '3', weight: 1, category: 'Kartkówka' });
  }

  function addRetake(subject: DemoSubject) {
    const [date, , retakeDate] = listDates(subject).slice(-8);
    if (!date || !retakeDate) return;
    const test = { subject, category: 'Sprawdzian', weight: 3 };
    const { id } = addGrade({ ...test, date, value: '2', comment: 'Sprawdzian z działu' });
    addGrade({ ...test, date: retakeDate, value: '5-', comment: 'Poprawa', retakenGradeId: id });
  }

  function addSummaryGrades(subject: DemoSubject) {
    const numericGrades = grades.filter(
      (grade) => grade.subject === subject && grade.kind === 'normal' && grade.weight > 0,
    );
    for (const summary of listSummaryDates(schoolClass, today)) {
      const earlierGrades = numericGrades.filter(({ date }) => date <= summary.date);
      if (earlierGrades.length === 0) continue;
      const value = String(Math.round(meanBy(earlierGrades, (grade) => parseInt(grade.value))));
      addGrade({ ...summary, subject, value, weight: 0 });
    }
  }

  for (const subject of schoolClass.subjects) {
    if (UNGRADED_SUBJECTS.includes(subject.shortName)) continue;
    if (subject.shortName === 'mat' && description.hasFixedMathGrades) {
      addFixedGrades(subject);
      continue;
    }
    const probability = description.content === 'descriptive' ? 0.05 : 0.2;
    for (const date of repeatItems(listDates(subject), scale)) {
      if (random.rollChance(probability)) {
        addGrade({ subject, date, ...pickAssessment(subject, context) });
      }
    }
    if (subject.shortName === 'hist') addRetake(subject);
    addSummaryGrades(subject);
  }
  return sortBy(grades, ['date', 'id']);
}

export function createBehaviourGrades(
  calendar: DemoCalendar,
  { today, createId }: GenerationContext,
): DemoBehaviourGrade[] {
  return listSummaryDates(calendar, today).map(({ kind, date }) => ({
    id: createId(),
    term: getTerm(calendar, date),
    isProposed: kind === 'proposedTerm' || kind === 'proposedFinal',
    value: kind === 'final' ? 'wzorowe' : 'bardzo dobre',
    date,
  }));
}
