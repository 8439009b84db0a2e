import { z } from 'zod';

import { fetchValue, type DataApi } from '../api/dataApi';
import {
  dateSchema,
  flagSchema,
  idSchema,
  numberSchema,
  optionalTextSchema,
  personNameSchema,
  personNameShape,
  refSchema,
  timeSchema,
} from '../api/fields';
import { resolveIfOffered } from '../api/responses';
import { createUnsupportedError } from '../auth/loginErrors';

const PARENT_GROUP_IDS = [5, 6];
const STUDENT_GROUP_ID = 8;

const meSchema = z.object({
  Me: z.object({
    Account: z.object({ UserId: idSchema, GroupId: numberSchema, ...personNameShape }),
    User: personNameSchema.nullish(),
    Class: refSchema.nullish(),
  }),
});

const userSchema = z.object({
  User: z.object({
    ...personNameShape,
    ClassRegisterNumber: numberSchema.nullish().catch(null),
    Class: refSchema.nullish(),
    IsEmployee: flagSchema,
  }),
});

const schoolSchema = z.object({ School: z.object({ Id: idSchema, Name: optionalTextSchema }) });

const classSchema = z.object({
  Class: z.object({
    Id: idSchema,
    Number: numberSchema.nullish(),
    Symbol: optionalTextSchema,
    BeginSchoolYear: dateSchema,
    EndFirstSemester: dateSchema,
    EndSchoolYear: dateSchema,
    Unit: refSchema.nullish(),
    ClassTutor: refSchema.nullish(),
  }),
});

const unitsSchema = z.object({
  Units: z.array(
    z.object({
      Id: idSchema,
      GradesSettings: z
        .object({ PointGradesEnabled: flagSchema, DescriptiveGradesEnabled: flagSchema })
        .nullish(),
      LessonsRange: z.array(z.object({ From: timeSchema.nullable().catch(null) })).catch([]),
    }),
  ),
});

const gradingSystemSchema = z.object({ plusValue: numberSchema, minusValue: numberSchema });

const tokenSchoolSchema = z.object({ SchoolId: idSchema });

export type Identity = Awaited<ReturnType<typeof fetchIdentity>>;

async function fetchUser(dataApi: DataApi, userId: string) {
  const path = `Users/${encodeURIComponent(userId)}`;
  return (await resolveIfOffered(fetchValue(dataApi, path, userSchema, 'Users')))?.User ?? null;
}

async function fetchSchool(dataApi: DataApi) {
  const response = await resolveIfOffered(fetchValue(dataApi, 'Schools', schoolSchema));
  if (response) return response.School;
  const { SchoolId } = await fetchValue(dataApi, 'Auth/TokenInfo', tokenSchoolSchema);
  return { Id: SchoolId, Name: null };
}

/** `Me` can omit the class, so it is requested anyway; only an expected class can fail. */
async function fetchClass(dataApi: DataApi, isExpected: boolean) {
  const request = fetchValue(dataApi, 'Classes', classSchema);
  return (
    (await (isExpected ? resolveIfOffered(request) : request.catch(() => null)))?.Class ?? null
  );
}

/** A preschool login is refused both attendance and grades; a school can disable just one. */
async function checkIsMessagesOnly(dataApi: DataApi): Promise<boolean> {
  const isRefused = async (path: string) =>
    (await resolveIfOffered(dataApi.requestJson(path)).catch(() => undefined)) === null;
  return (await isRefused('Attendances/Types')) && isRefused('Grades/Categories');
}

async function assertFamilyAccount(dataApi: DataApi, groupId: number, userId: string) {
  if (groupId === STUDENT_GROUP_ID || PARENT_GROUP_IDS.includes(groupId)) return;
  const user = await fetchUser(dataApi, userId);
  if (!user?.Class || user.IsEmployee) throw createUnsupportedError('staffAccount');
}

/** Loads what describes the student. A part is null when it is refused, or optional and failed. */
export async function fetchIdentity(dataApi: DataApi) {
  const { Me: me } = await fetchValue(dataApi, 'Me', meSchema);
  const { GroupId: groupId, UserId: userId } = me.Account;
  await assertFamilyAccount(dataApi, groupId, userId);

  const classRequest = fetchClass(dataApi, Boolean(me.Class));
  const fetchFormTutor = async () => {
    const tutorId = (await classRequest)?.ClassTutor;
    return tutorId ? fetchUser(dataApi, tutorId) : null;
  };
  const [schoolClass, school, user, units, gradingSystem, isMessagesOnly, formTutor] =
    await Promise.all([
      classRequest,
      fetchSchool(dataApi),
      fetchUser(dataApi, userId).catch(() => null),
      fetchValue(dataApi, 'Units', unitsSchema).catch(() => null),
      fetchValue(dataApi, 'GradingSystem', gradingSystemSchema).catch(() => null),
      checkIsMessagesOnly(dataApi),
      fetchFormTutor().catch(() => null),
    ]);

  return {
    me,
    isParent: PARENT_GROUP_IDS.includes(groupId),
    user,
    school,
    schoolClass,
    unit: units?.Units.find(({ Id }) => Id === schoolClass?.Unit) ?? null,
    gradingSystem,
    isMessagesOnly,
    formTutor,
  };
}
