import { groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { Recipient } from '../../../domain/model';
import { parseValue } from '../../parseResponse';
import type { RecordBatch } from '../../syncTask';
import { idSchema } from '../api/fields';
import { hasErrorKind } from '../api/responses';
import type { MessagesApi } from './messagesApi';

const receiverTypesSchema = z.object({
  data: z.object({ list: z.array(z.object({ id: z.string(), name: z.string() })) }),
});

const employeesSchema = z
  .object({ receivers: z.array(z.object({ accountId: idSchema, label: z.string().trim() })) })
  .transform(({ receivers }) =>
    receivers.map(({ accountId, label }) => ({ accountId, name: label })),
  );

const councilMemberSchema = z.object({ accountId: idSchema, name: z.string().trim() });

const councilSchema = z
  .object({ classes: z.array(z.object({ receivers: z.array(z.array(councilMemberSchema)) })) })
  .transform(({ classes }) => classes.flatMap(({ receivers }) => receivers.flat()));

const teacherSubjectsSchema = z
  .object({ data: z.array(z.object({ teacherIdentifier: idSchema, subject: z.string() })) })
  .transform(({ data }) => data);

type ReceiverType = z.infer<typeof receiverTypesSchema>['data']['list'][number];

/** Any other type is school staff; the set differs between schools and grows. */
const GROUPS: Record<string, Recipient['group']> = {
  tutors: 'formTutors',
  teachers: 'teachers',
  parentsCouncil: 'parents',
};

/** No request for the members of the first two is known, and `sadmin` is LIBRUS support. */
const OMITTED_TYPE_IDS = ['schoolParentsCouncil', 'customGroups', 'sadmin'];

/** A person with several roles is listed under the first of these groups. */
const GROUP_ORDER: Recipient['group'][] = ['formTutors', 'teachers', 'staff', 'parents'];

/** A list that this login may not read, or whose type the server rejects, is empty. */
async function fetchOptionalList<T>(
  messagesApi: MessagesApi,
  path: string,
  schema: z.ZodType<T[]>,
): Promise<T[]> {
  try {
    return parseValue(schema, await messagesApi.fetchJson(path), 'receivers');
  } catch (error) {
    const isInvalidType =
      hasErrorKind(error, 'serverError') && [400, 422].includes(error.details.statusCode ?? 0);
    if (isInvalidType || hasErrorKind(error, 'notOffered')) return [];
    throw error;
  }
}

async function fetchGroup(messagesApi: MessagesApi, type: ReceiverType): Promise<Recipient[]> {
  const group = GROUPS[type.id] ?? 'staff';
  const query = `receiverType=${encodeURIComponent(type.id)}`;
  const people = await (group === 'parents'
    ? fetchOptionalList(
        messagesApi,
        `receivers/groups/students-and-attendants?${query}`,
        councilSchema,
      )
    : fetchOptionalList(
        messagesApi,
        `receivers/groups/school-employees?${query}`,
        employeesSchema,
      ));
  const description = group === 'staff' || group === 'parents' ? type.name : null;
  return people.map(({ accountId, name }) => ({
    id: accountId,
    name,
    group,
    description,
    remoteRef: accountId,
  }));
}

async function fetchAllGroups(messagesApi: MessagesApi): Promise<Recipient[]> {
  const json = await messagesApi.fetchJson('receivers/types?includeClass=true');
  const types = parseValue(receiverTypesSchema, json, 'receivers/types').data.list;
  const groups = await Promise.all(
    types
      .filter(({ id }) => !OMITTED_TYPE_IDS.includes(id))
      .map((type) => fetchGroup(messagesApi, type)),
  );
  const recipients = sortBy(groups.flat(), [({ group }) => GROUP_ORDER.indexOf(group)]);
  return uniqBy(recipients, ({ id }) => id);
}

export async function loadRecipients(messagesApi: MessagesApi): Promise<RecordBatch<'recipients'>> {
  const [recipients, teacherSubjects] = await Promise.all([
    fetchAllGroups(messagesApi),
    fetchOptionalList(messagesApi, 'receivers/student-subjects', teacherSubjectsSchema),
  ]);
  const subjectsByTeacher = groupBy(teacherSubjects, (row) => row.teacherIdentifier);
  return {
    records: recipients.map((recipient) => {
      const subjects = uniq((subjectsByTeacher[recipient.id] ?? []).map((row) => row.subject));
      return { ...recipient, description: subjects.join(', ') || recipient.description };
    }),
    unreadableRecords: [],
    isInScope: () => true,
  };
}
