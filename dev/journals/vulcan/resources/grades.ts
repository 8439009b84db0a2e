import { sumBy } from 'es-toolkit';

import type { DemoGrade, DemoYear, Term } from '../../demo/demoSchool';
import { checkIdParameter, selectPage, type PupilRequest } from '../api/apiRequest';
import { deriveId, deriveUuid } from '../identifiers';
import { toAuditFields, toDateFields, toEntryDateTime } from './dateFields';
import { readPeriod } from './periods';
import { toEmployee, toSubject } from './sharedObjects';

const BEHAVIOUR_SUBJECT = { id: 999_999, name: 'Zachowanie', shortName: 'zach' };
const PARTIAL_KINDS: DemoGrade['kind'][] = ['normal', 'points', 'descriptive'];
const RED = 15748172;

function readGradePeriod(pupilRequest: PupilRequest) {
  checkIdParameter(pupilRequest, 'unitId', pupilRequest.pupil.school.unitId);
  return readPeriod(pupilRequest);
}

/** A retaken grade is left out: the server returns only the grade in force. */
function listGradesInForce(year: DemoYear, term: Term): DemoGrade[] {
  const retakenIds = new Set(year.grades.map((grade) => grade.retakenGradeId));
  return year.grades.filter(
    (grade) =>
      grade.term === term && PARTIAL_KINDS.includes(grade.kind) && !retakenIds.has(grade.id),
  );
}

function calculateValue({ kind, value }: DemoGrade, hasModifier: boolean): number | null {
  const [, digit] = /^[+-]?([1-6])[+-]?$/.exec(value) ?? [];
  if (kind !== 'normal' || !digit) return null;
  if (hasModifier && value.includes('+')) return Number(digit) + 0.5;
  if (hasModifier && value.includes('-')) return Number(digit) - 0.25;
  return Number(digit);
}

export function listGrades(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  const { periodId, term } = readGradePeriod(pupilRequest);
  const grades = listGradesInForce(year, term);
  return selectPage(pupilRequest, grades, ({ date }) => toEntryDateTime(date)).map((grade) => ({
    Id: grade.id,
    Key: deriveUuid('grade', pupil.name, periodId, grade.id),
    PupilId: pupil.id,
    Content: grade.value,
    ContentRaw: grade.value,
    Comment: '',
    Value: calculateValue(grade, state.switches.hasModifierInGradeValue),
    Numerator: grade.kind === 'points' ? Number(grade.value) : null,
    Denominator: grade.maxPoints,
    CorrectedGrade: null,
    ...toAuditFields(state.switches, grade.date),
    Creator: toEmployee(grade.subject.teacher),
    Modifier: toEmployee(grade.subject.teacher),
    Column: {
      Id: deriveId('column', periodId, grade.id),
      Key: deriveUuid('column', periodId, grade.id),
      PeriodId: periodId,
      Number: grade.id,
      Name: grade.comment ?? '',
      Code: grade.category.charAt(0),
      Group: '',
      Weight: grade.weight,
      Color: grade.weight >= 3 ? RED : 0,
      Subject: toSubject(grade.subject),
      Category: { Id: deriveId('category', grade.category), Name: grade.category, Code: '' },
    },
  }));
}

export function listGradeSummaries(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  const { periodId, term } = readGradePeriod(pupilRequest);
  // The last period of the year holds the annual grades.
  const [proposedKind, finalKind] =
    term === 1 ? ['proposedTerm', 'term'] : ['proposedFinal', 'final'];
  const findGrade = (subjectId: number, kind: string) =>
    year.grades.findLast((grade) => grade.subject.id === subjectId && grade.kind === kind);
  const findBehaviourGrade = (isProposed: boolean) =>
    year.behaviourGrades.find((grade) => grade.term === term && grade.isProposed === isProposed);

  const summaries = [
    ...year.subjects.map((subject) => ({
      subject,
      proposed: findGrade(subject.id, proposedKind),
      final: findGrade(subject.id, finalKind),
    })),
    {
      subject: BEHAVIOUR_SUBJECT,
      proposed: findBehaviourGrade(true),
      final: findBehaviourGrade(false),
    },
  ].map((summary) => ({ ...summary, id: deriveId('summary', periodId, summary.subject.id) }));

  return selectPage(pupilRequest, summaries).map(({ id, subject, proposed, final }) => {
    const date = (final ?? proposed)?.date;
    const modifiedAt = date ? toEntryDateTime(date) : null;
    return {
      Id: id,
      PupilId: pupil.id,
      PeriodId: periodId,
      Subject: toSubject(subject),
      Entry_1: proposed?.value ?? null,
      Entry_2: final?.value ?? null,
      Entry_3: null,
      ...toDateFields(state.switches, 'ModifiedAt', 'DateModify', modifiedAt),
    };
  });
}

function formatAverage(grades: DemoGrade[]): string {
  const countedGrades = grades.flatMap((grade) => {
    const value = calculateValue(grade, true);
    return value === null ? [] : [{ value, weight: grade.weight }];
  });
  const totalWeight = sumBy(countedGrades, ({ weight }) => weight);
  if (totalWeight === 0) return '';
  const average = sumBy(countedGrades, ({ value, weight }) => value * weight) / totalWeight;
  return average.toFixed(2).replace('.', ',');
}

export function listGradeAverages(pupilRequest: PupilRequest) {
  const { pupil, year } = pupilRequest;
  const { periodId, term } = readGradePeriod(pupilRequest);
  const grades = listGradesInForce(year, term);
  return selectPage(pupilRequest, year.subjects).map((subject) => ({
    Id: subject.id,
    PupilId: pupil.id,
    PeriodId: periodId,
    Subject: toSubject(subject),
    Average: formatAverage(grades.filter((grade) => grade.subject.id === subject.id)),
    Points: null,
    Scope: 'Period',
    Annotation: null,
  }));
}
