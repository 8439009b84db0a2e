import { uniqBy } from 'es-toolkit';

import type { DemoGrade, DemoSubject } from '../../demo/demoSchool';
import { GDYNIA_SCHOOL } from '../accounts';
import {
  createRef,
  createUserRef,
  deriveId,
  formatAddDate,
  getCourseId,
  getUserLid,
  type ResourceContext,
  type ResourceTable,
} from './wireFormat';

type GradePath = 'Grades' | 'PointGrades' | 'BaseTextGrades' | 'DescriptiveGrades' | 'Partial';

const BEHAVIOUR_TYPES = [
  ['wzorowe', 'wz'],
  ['bardzo dobre', 'bdb'],
  ['dobre', 'db'],
  ['poprawne', 'popr'],
  ['nieodpowiednie', 'ndp'],
  ['naganne', 'ng'],
].map(([name, shortcut], index) => ({ Id: String(index + 1), Name: name, Shortcut: shortcut }));

/** Descriptive grades are spread by subject over the three resources that can hold them. */
function getGradePath({ kind, subject }: DemoGrade): GradePath {
  if (kind === 'points') return 'PointGrades';
  if (kind !== 'descriptive') return 'Grades';
  if (subject.shortName === 'ang') return 'BaseTextGrades';
  return subject.shortName === 'wf' ? 'DescriptiveGrades' : 'Partial';
}

const listGrades = ({ year }: ResourceContext, path: GradePath) =>
  year.grades.filter((grade) => getGradePath(grade) === path);
const getCategoryId = ({ category, weight }: DemoGrade) => deriveId(`${category}:${weight}`);
const getCommentId = (grade: DemoGrade) => grade.id + 800_000;
const getSubjectLid = ({ id }: DemoSubject) => `LID-SUBJECT-${id}`;
const getComment = (grade: DemoGrade) =>
  getGradePath(grade) === 'DescriptiveGrades' ? grade.value : grade.comment;

function toGradeFields(grade: DemoGrade, { student }: ResourceContext) {
  const path = getGradePath(grade);
  return {
    Id: grade.id,
    Grade: grade.value,
    Date: grade.date,
    AddDate: formatAddDate(grade.date),
    Semester: grade.term,
    Lesson: createRef('Lessons', getCourseId(grade.subject)),
    Subject: createRef('Subjects', grade.subject.id),
    Student: createUserRef(student),
    Category: createRef(`${path}/Categories`, getCategoryId(grade)),
    AddedBy: createUserRef(grade.subject.teacher),
    Comments: getComment(grade) ? [createRef(`${path}/Comments`, getCommentId(grade))] : undefined,
  };
}

function listCategories(context: ResourceContext, path: GradePath) {
  const categories = uniqBy(listGrades(context, path), getCategoryId).map((grade) => ({
    Id: getCategoryId(grade),
    Name: grade.category,
    Color: createRef('Colors', 1),
    Standard: true,
    CountToTheAverage: grade.weight > 0,
    Weight: grade.weight > 0 ? grade.weight : undefined,
    ...(grade.maxPoints ? { ValueFrom: 0, ValueTo: grade.maxPoints } : {}),
  }));
  return { Categories: categories };
}

function listComments(context: ResourceContext, path: GradePath) {
  const comments = listGrades(context, path)
    .filter(getComment)
    .map((grade) => ({
      Id: getCommentId(grade),
      Text: getComment(grade),
      Grade: createRef(path, grade.id),
      AddedBy: createUserRef(grade.subject.teacher),
    }));
  return { Comments: comments };
}

export function getPartialGrades(context: ResourceContext) {
  const data = listGrades(context, 'Partial').map((grade) => ({
    gradeId: grade.id,
    subjectId: getSubjectLid(grade.subject),
    teacherId: getUserLid(grade.subject.teacher),
    addedBy: getUserLid(grade.subject.teacher),
    area: { id: getCategoryId(grade), name: grade.category },
    content: grade.value,
    comments: grade.comment,
    date: grade.date,
    addDate: formatAddDate(grade.date),
    semester: grade.term,
  }));
  return { data, pagination: { limit: 800, page: 1, total: data.length } };
}

export const GRADE_RESOURCES: ResourceTable = {
  Grades: (context) => ({
    Grades: listGrades(context, 'Grades').map((grade) => ({
      ...toGradeFields(grade, context),
      IsConstituent: grade.kind === 'normal',
      IsSemesterProposition: grade.kind === 'proposedTerm',
      IsSemester: grade.kind === 'term',
      IsFinalProposition: grade.kind === 'proposedFinal',
      IsFinal: grade.kind === 'final',
      Improvement: grade.retakenGradeId ? createRef('Grades', grade.retakenGradeId) : undefined,
    })),
  }),
  'Grades/Categories': (context) => listCategories(context, 'Grades'),
  'Grades/Comments': (context) => listComments(context, 'Grades'),
  'Grades/Averages': () => ({ Status: 'Disabled' }),
  GradingSystem: ({ student }) =>
    student.school === GDYNIA_SCHOOL
      ? { countZero: false, plusValue: 0.33, minusValue: 0.33 }
      : { countZero: false, plusValue: 0.5, minusValue: 0.25 },

  PointGrades: (context) => ({
    Grades: listGrades(context, 'PointGrades').map((grade) => ({
      ...toGradeFields(grade, context),
      GradeValue: Number(grade.value).toFixed(2),
    })),
  }),
  'PointGrades/Categories': (context) => listCategories(context, 'PointGrades'),
  'PointGrades/Comments': (context) => listComments(context, 'PointGrades'),

  BaseTextGrades: (context) => ({
    Grades: listGrades(context, 'BaseTextGrades').map((grade) => ({
      ...toGradeFields(grade, context),
      ShowInGradesView: true,
    })),
  }),
  TextGrades: () => ({ Grades: [] }),
  'TextGrades/Categories': (context) => listCategories(context, 'BaseTextGrades'),

  DescriptiveGrades: (context) => ({
    Grades: listGrades(context, 'DescriptiveGrades').map((grade) => ({
      ...toGradeFields(grade, context),
      // `Grade` is an internal range number here, and `Map` is the symbol to display.
      Grade: 2,
      Map: 'B',
      RealGradeValue: 'B',
      Category: undefined,
      Skill: createRef('DescriptiveGrades/Skills', grade.subject.id),
    })),
  }),
  'DescriptiveGrades/Comments': (context) => listComments(context, 'DescriptiveGrades'),
  'DescriptiveGrades/Skills': ({ year }) => ({
    Skills: year.subjects.map(({ id }) => ({
      Id: id,
      Name: 'Udział w zajęciach',
      Subject: createRef('Subjects', id),
    })),
  }),
  'Auth/Subjects': ({ year }) => ({
    data: year.subjects.map((subject) => ({
      identifier: getSubjectLid(subject),
      numericIdentifier: subject.id,
      name: subject.name,
    })),
  }),

  BehaviourGrades: ({ year }) => ({
    Grades: year.behaviourGrades.map(({ id, value, term, isProposed, date }) => ({
      Id: id,
      GradeType: createRef(
        'BehaviourGrades/Types',
        BEHAVIOUR_TYPES.findIndex(({ Name }) => Name === value) + 1,
      ),
      Semester: term,
      IsProposal: isProposed ? '1' : '0',
      AddDate: formatAddDate(date),
      AddedBy: createUserRef(year.tutor),
    })),
  }),
  'BehaviourGrades/Types': () => ({ Types: BEHAVIOUR_TYPES }),
  'BehaviourGrades/Points': () => ({ Grades: [] }),
  'BehaviourGrades/Points/Categories': () => ({ Categories: [] }),
  'BehaviourGrades/Points/Comments': () => ({ Comments: [] }),
};
