import { z } from 'zod';

import type { Grade } from '../../../../domain/model';
import type { RecordBatch } from '../../../syncTask';
import { optionalTextSchema, refSchema } from '../../api/fields';
import { createBatch, fetchRecordList } from '../../api/recordList';
import { findEntry } from '../../lookups/lookupTable';
import { defineTextTable } from '../../lookups/sharedTables';
import type { TaskContext } from '../../taskContext';
import { createSubjectGradeMapper, subjectGradeSchema } from './gradeRow';

const TEXT_GRADES = {
  path: 'BaseTextGrades',
  rootKey: 'Grades',
  idPrefix: 'text-',
  rowSchema: subjectGradeSchema.extend({
    Grade: z.string().trim(),
    Category: refSchema.nullish(),
    Skill: refSchema.nullish(),
  }),
};

/** `Grade` is an internal range number here, and must not be displayed. */
const SKILL_GRADES = {
  path: 'DescriptiveGrades',
  rootKey: 'Grades',
  idPrefix: 'skill-',
  rowSchema: subjectGradeSchema.extend({
    Map: optionalTextSchema,
    RealGradeValue: optionalTextSchema.catch(null),
    Skill: refSchema.nullish(),
  }),
};

const TEXT_CATEGORIES = defineTextTable('TextGrades/Categories', 'Categories', 'Name');
const SKILLS = defineTextTable('DescriptiveGrades/Skills', 'Skills', 'Name');
const SKILL_COMMENTS = defineTextTable('DescriptiveGrades/Comments', 'Comments', 'Text');

export async function loadTextGrades(context: TaskContext): Promise<RecordBatch<'grades'>> {
  const { dataApi, lookups } = context;
  const list = await fetchRecordList(dataApi, TEXT_GRADES);
  const [mapSharedFields, categories, skills] = await Promise.all([
    createSubjectGradeMapper(context, list.rows, null),
    lookups.resolveEntries(
      TEXT_CATEGORIES,
      list.rows.map((row) => row.Category),
    ),
    lookups.resolveEntries(
      SKILLS,
      list.rows.map((row) => row.Skill),
    ),
  ]);
  return createBatch(
    list,
    (row, id): Grade => ({
      ...mapSharedFields(row, id),
      value: row.Grade,
      scale: 'descriptive',
      category: findEntry(categories, row.Category) ?? findEntry(skills, row.Skill),
    }),
    context.isInOpenYear,
  );
}

export async function loadSkillGrades(context: TaskContext): Promise<RecordBatch<'grades'>> {
  const list = await fetchRecordList(context.dataApi, SKILL_GRADES);
  const [mapSharedFields, skills] = await Promise.all([
    createSubjectGradeMapper(context, list.rows, SKILL_COMMENTS),
    context.lookups.resolveEntries(
      SKILLS,
      list.rows.map((row) => row.Skill),
    ),
  ]);
  return createBatch(
    list,
    (row, id): Grade => ({
      ...mapSharedFields(row, id),
      value: row.Map ?? row.RealGradeValue ?? '',
      scale: 'descriptive',
      category: findEntry(skills, row.Skill),
    }),
    context.isInOpenYear,
  );
}
