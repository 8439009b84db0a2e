import { z } from 'zod';

import { parseGradeValue } from '../../../domain/gradeValue';
import type { Grade, GradeKind, GradeScale } from '../../../domain/model';
import { getDatePart } from '../../../domain/schoolTime';
import type { ResourceTask } from '../../syncTask';
import type { RowList } from '../api/paging';
import type { PupilClient } from '../api/pupilClient';
import { dateTimeSchema, withLegacyNames } from '../schemas/dates';
import { optionalTextSchema } from '../schemas/fields';
import { expandUnreadableIds, parseList } from './batch';
import { isDescriptive } from './grades';
import { createPeriodTasks, type GradeScope } from './periodTask';

const PROPOSED_ID_SUFFIX = ':proposed';
const FINAL_ID_SUFFIX = ':final';

const rowKeySchema = z.object({ Subject: z.object({ Id: z.number() }) });

const summarySchema = withLegacyNames(
  { ModifiedAt: 'DateModify' },
  z.object({
    Subject: z.object({ Id: z.number(), Name: z.string().trim() }),
    /** The proposed grade. */
    Entry_1: optionalTextSchema,
    /** The final grade. */
    Entry_2: optionalTextSchema,
    ModifiedAt: dateTimeSchema.nullish(),
  }),
);

function getScale(subject: string, value: string): GradeScale {
  if (subject.toLowerCase() === 'zachowanie') return 'behaviour';
  return isDescriptive(value) ? 'descriptive' : 'mark';
}

function toSummaryGrades(row: z.infer<typeof summarySchema>, scope: GradeScope): Grade[] {
  const { period, schoolYear, idPrefix } = scope;

  function createGrade(value: string | null, idSuffix: string, kind: GradeKind): Grade[] {
    if (!value) return [];
    const scale = getScale(row.Subject.Name, value);
    return [
      {
        id: idPrefix + row.Subject.Id + idSuffix,
        subject: row.Subject.Name,
        value,
        numeric: scale === 'mark' ? parseGradeValue(value) : null,
        weight: 0,
        kind,
        scale,
        points: null,
        category: null,
        comment: null,
        date: getDatePart(row.ModifiedAt ?? period.endDate),
        teacher: null,
        term: period.term,
        schoolYear,
        retakeOfId: null,
      },
    ];
  }

  return [
    ...createGrade(
      row.Entry_1,
      PROPOSED_ID_SUFFIX,
      period.isLast ? 'proposed' : 'semesterProposed',
    ),
    ...createGrade(row.Entry_2, FINAL_ID_SUFFIX, period.isLast ? 'final' : 'semester'),
  ];
}

export function readSummaries(rowList: RowList, scope: GradeScope) {
  const list = parseList(summarySchema, rowList, 'Summaries', (rawRow) => {
    const key = rowKeySchema.safeParse(rawRow).data;
    return key ? scope.idPrefix + key.Subject.Id : null;
  });
  return {
    list: expandUnreadableIds(list, [PROPOSED_ID_SUFFIX, FINAL_ID_SUFFIX]),
    grades: list.rows.flatMap((row) => toSummaryGrades(row, scope)),
  };
}

export function createSummaryTasks(client: PupilClient): ResourceTask<'grades'>[] {
  return createPeriodTasks(client, {
    name: 'summaries',
    request: { path: 'mobile/grade/summary/byPupil', query: { lastSyncDate: undefined } },
    refresh: 'routine',
    readGrades: readSummaries,
  });
}
