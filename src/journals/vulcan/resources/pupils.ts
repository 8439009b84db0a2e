import { z } from 'zod';

import { hashParts } from '../../../domain/hash';
import {
  RESOURCES,
  type DateString,
  type Resource,
  type Role,
  type Student,
} from '../../../domain/model';
import { parseRows, parseValue, type ParsedRows } from '../../parseResponse';
import { joinNames } from '../../personName';
import { PRIORITIES, type ApiClient } from '../api/apiClient';
import { normalizeUnitUrl, SYSTEM_TYPE } from '../api/hosts';
import type { PupilReference } from '../api/pupilClient';
import { dateSchema, withLegacyNames } from '../schemas/dates';
import { createListSchema, optionalTextSchema } from '../schemas/fields';
import { parseBoxName, toFirstNameOrder } from './boxName';
import { createSchoolYear, periodRowSchema, selectCurrentPeriods } from './schoolYear';

const MESSAGE_RESOURCES: Resource[] = ['inbox', 'sent', 'recipients'];

const boxSchema = z.object({ GlobalKey: z.string(), Name: z.string() });

export const pupilSchema = z.object({
  TopLevelPartition: z.string(),
  ClassDisplay: optionalTextSchema,
  CaretakerId: z.number().nullish(),
  Capabilities: createListSchema(z.string()),
  Pupil: z.object({
    Id: z.number(),
    LoginId: z.number().nullish(),
    FirstName: z.string(),
    Surname: z.string(),
  }),
  Unit: z.object({
    Id: z.number(),
    Symbol: z.string(),
    Name: optionalTextSchema,
    RestURL: z.string(),
  }),
  ConstituentUnit: z.object({ Id: z.number(), Name: optionalTextSchema }),
  Journal: withLegacyNames(
    { StartAt: 'YearStart', EndAt: 'YearEnd' },
    z.object({ StartAt: dateSchema, EndAt: dateSchema, PupilNumber: z.number().nullish() }),
  ).nullish(),
  Periods: createListSchema(periodRowSchema),
  MessageBox: boxSchema.nullish(),
  EducatorsList: createListSchema(boxSchema).catch([]),
  Login: z
    .object({
      Id: z.number().nullish(),
      FirstName: optionalTextSchema,
      Surname: optionalTextSchema,
      LoginRole: optionalTextSchema,
    })
    .nullish(),
});

export type PupilRow = z.infer<typeof pupilSchema>;

interface PupilSource {
  tenantUrl: string;
  /** From the eduVULCAN portal, where the pupil list has no `Login`. */
  accountHolderName: string | null;
  today: DateString;
}

export async function fetchPupils(
  apiClient: ApiClient,
  tenantUrl: string,
): Promise<ParsedRows<PupilRow>> {
  const payload = await apiClient.fetchPayload({
    baseUrl: tenantUrl,
    path: 'mobile/register/hebe',
    query: { mode: 2 },
    priority: PRIORITIES.firstScreen,
  });
  const rawRows = parseValue(z.array(z.unknown()), payload, 'Pupils');
  return parseRows(pupilSchema, rawRows, 'Pupils', () => null);
}

/** No single field states the role. Without any of them, the account holder's name decides. */
function getRole(row: PupilRow, isNamedLikePupil: boolean): Role {
  const { roleLetter } = parseBoxName(row.MessageBox?.Name ?? '');
  const isParent =
    row.Login?.LoginRole === 'Opiekun' ||
    row.Capabilities.includes('ROLE_CARETAKER') ||
    Boolean(row.CaretakerId) ||
    roleLetter === 'R' ||
    roleLetter === 'O';
  if (isParent) return 'parent';
  const isStudent = roleLetter === 'U' || row.Login?.LoginRole === 'Uczen' || isNamedLikePupil;
  return isStudent ? 'student' : 'parent';
}

/** `Capabilities` is unreliable, so only a missing id rules a resource out. */
function getFeatures({ periods, messageBox }: PupilReference): Resource[] {
  return RESOURCES.filter((resource) => {
    if (resource === 'grades') return periods.length > 0;
    return messageBox !== null || !MESSAGE_RESOURCES.includes(resource);
  });
}

export function toStudent(row: PupilRow, source: PupilSource): Student {
  const { Pupil, Unit, ConstituentUnit, Journal, MessageBox, EducatorsList, Login } = row;
  const { periods, classLevel } = selectCurrentPeriods(row.Periods, source.today);
  const reference: PupilReference = {
    tenantUrl: source.tenantUrl,
    unitUrl: normalizeUnitUrl(Unit.RestURL),
    // The host is left out, because the two login methods can reach one tenant on different hosts.
    schoolId: `${row.TopLevelPartition.toLowerCase()}/${Unit.Symbol}`,
    unitId: Unit.Id,
    constituentId: ConstituentUnit.Id,
    pupilId: Pupil.Id,
    periods,
    messageBox: MessageBox ? { key: MessageBox.GlobalKey, name: MessageBox.Name } : null,
    formTutorKeys: EducatorsList.map(({ GlobalKey }) => GlobalKey).sort(),
  };
  const studentName = `${Pupil.FirstName.trim()} ${Pupil.Surname.trim()}`;
  const accountHolderName = source.accountHolderName ?? joinNames(Login?.FirstName, Login?.Surname);
  const journalRange = Journal ? { startDate: Journal.StartAt, endDate: Journal.EndAt } : null;
  const [formTutor] = EducatorsList;

  return {
    studentKey: hashParts(SYSTEM_TYPE, reference.schoolId, Pupil.Id),
    studentName,
    accountHolderName,
    role: getRole(row, accountHolderName === studentName),
    className: row.ClassDisplay ?? '',
    classLevel,
    schoolName: ConstituentUnit.Name ?? Unit.Name ?? '',
    classKey: null,
    registerNumber: Journal?.PupilNumber || null,
    formTutorName: formTutor ? toFirstNameOrder(parseBoxName(formTutor.Name).personName) : null,
    schoolYear: createSchoolYear(periods, journalRange, source.today),
    isEnrolled: periods.length > 0 || Boolean(Journal ?? MessageBox),
    features: getFeatures(reference),
    schoolGradeModifiers: null,
    journalReference: reference,
  };
}
