import { z } from 'zod';

import type { Grade, GradeKind, TermNumber } from '../../../../domain/model';
import { joinLines } from '../../../../domain/text';
import type { RecordBatch } from '../../../syncTask';
import {
  datePartSchema,
  flagSchema,
  idSchema,
  numberSchema,
  optionalTextSchema,
  refListSchema,
  refSchema,
  termSchema,
} from '../../api/fields';
import { PRIORITY } from '../../api/priority';
import { createBatch, fetchRecordList } from '../../api/recordList';
import { findEntry, requireEntry } from '../../lookups/lookupTable';
import { defineTextTable, USERS } from '../../lookups/sharedTables';
import type { TaskContext } from '../../taskContext';
import { createBaseGrade, joinComments } from './gradeRow';

/** Behaviour has no subject in the journal; this is its name on a school certificate. */
const BEHAVIOUR_SUBJECT = 'Zachowanie';

const behaviourSchema = z.object({
  Id: idSchema,
  Semester: termSchema,
  AddDate: datePartSchema,
  AddedBy: refSchema.nullish(),
});

const TERM_GRADES = {
  path: 'BehaviourGrades',
  rootKey: 'Grades',
  idPrefix: 'behaviour-',
  rowSchema: behaviourSchema.extend({ GradeType: refSchema, IsProposal: flagSchema }),
};

/** An entry holds either a monthly grade or signed points. */
const BEHAVIOUR_ENTRIES = {
  path: 'BehaviourGrades/Points',
  rootKey: 'Grades',
  idPrefix: 'behaviourEntry-',
  rowSchema: behaviourSchema.extend({
    Category: refSchema.nullish(),
    Text: optionalTextSchema,
    ShortName: optionalTextSchema,
    Comments: refListSchema,
    BehaviourGrade: refSchema.nullish(),
    Value: numberSchema.nullish(),
  }),
};

const GRADE_TYPES = defineTextTable('BehaviourGrades/Types', 'Types', 'Name');
const ENTRY_CATEGORIES = defineTextTable('BehaviourGrades/Points/Categories', 'Categories', 'Name');
const ENTRY_COMMENTS = defineTextTable('BehaviourGrades/Points/Comments', 'Comments', 'Text');

/** The behaviour grade of the second term is the annual one. */
function getGradeKind(term: TermNumber, isProposal: boolean): GradeKind {
  if (term === 1) return isProposal ? 'semesterProposed' : 'semester';
  return isProposal ? 'proposed' : 'final';
}

function formatPoints(points: number): string {
  return points > 0 ? `+${points}` : String(points);
}

async function createBehaviourMapper(
  { lookups }: TaskContext,
  rows: z.infer<typeof behaviourSchema>[],
) {
  const users = await lookups.resolveEntries(
    USERS,
    rows.map((row) => row.AddedBy),
  );
  return (row: z.infer<typeof behaviourSchema>, id: string) => ({
    ...createBaseGrade(id, row.AddDate, row.Semester),
    subject: BEHAVIOUR_SUBJECT,
    scale: 'behaviour' as const,
    teacher: findEntry(users, row.AddedBy),
  });
}

export async function loadBehaviourGrades(context: TaskContext): Promise<RecordBatch<'grades'>> {
  const { dataApi, lookups } = context;
  const list = await fetchRecordList(dataApi, TERM_GRADES, { priority: PRIORITY.background });
  const [mapSharedFields, types] = await Promise.all([
    createBehaviourMapper(context, list.rows),
    lookups.resolveEntries(
      GRADE_TYPES,
      list.rows.map((row) => row.GradeType),
    ),
  ]);
  return createBatch(
    list,
    (row, id): Grade => ({
      ...mapSharedFields(row, id),
      value: requireEntry(types, row.GradeType, 'GradeType'),
      kind: getGradeKind(row.Semester, row.IsProposal),
    }),
    context.isInOpenYear,
  );
}

export async function loadBehaviourEntries(context: TaskContext): Promise<RecordBatch<'grades'>> {
  const { dataApi, lookups } = context;
  const list = await fetchRecordList(dataApi, BEHAVIOUR_ENTRIES, { priority: PRIORITY.background });
  const [mapSharedFields, types, categories, comments] = await Promise.all([
    createBehaviourMapper(context, list.rows),
    lookups.resolveEntries(
      GRADE_TYPES,
      list.rows.map((row) => row.BehaviourGrade),
    ),
    lookups.resolveEntries(
      ENTRY_CATEGORIES,
      list.rows.map((row) => row.Category),
    ),
    lookups.resolveEntries(
      ENTRY_COMMENTS,
      list.rows.flatMap((row) => row.Comments),
    ),
  ]);
  return createBatch(
    list,
    (row, id): Grade => {
      const earned = row.BehaviourGrade ? null : (row.Value ?? null);
      const label = earned === null ? findEntry(types, row.BehaviourGrade) : formatPoints(earned);
      return {
        ...mapSharedFields(row, id),
        value: label ?? row.ShortName ?? row.Text ?? '',
        points: earned === null ? null : { earned, maximum: null },
        category: findEntry(categories, row.Category),
        comment: joinLines([row.Text, joinComments(comments, row.Comments)]),
      };
    },
    context.isInOpenYear,
  );
}
