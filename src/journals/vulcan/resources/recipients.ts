import { compact, groupBy, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { Recipient } from '../../../domain/model';
import { JournalError } from '../../journalError';
import { parseRows } from '../../parseResponse';
import type { ResourceTask } from '../../syncTask';
import { PRIORITIES } from '../api/apiClient';
import type { PupilClient } from '../api/pupilClient';
import { optionalTextSchema } from '../schemas/fields';
import { createBatch, parseList } from './batch';
import { parseBoxName } from './boxName';

const GROUPS_BY_ROLE_LETTER: Record<string, Recipient['group']> = {
  P: 'teachers',
  R: 'parents',
  O: 'parents',
  U: 'students',
};

const rowKeySchema = z.object({ GlobalKey: z.string() });
const addressSchema = rowKeySchema.extend({ Name: z.string(), Group: optionalTextSchema });
const teacherSchema = z.object({ BoxId: z.string(), Description: optionalTextSchema });

export function getMessageBox({ reference }: PupilClient) {
  if (!reference.messageBox) throw new JournalError('notOffered', 'The pupil has no MessageBox');
  return reference.messageBox;
}

/** A send needs both parts of the address: the id is the box's key, `remoteRef` its full name. */
export function toRecipient(
  { GlobalKey, Name, Group }: { GlobalKey: string; Name: string; Group?: string | null },
  formTutorKeys: string[],
): Recipient {
  const { personName, roleLetter, pupilName } = parseBoxName(Name);
  const roleGroup = GROUPS_BY_ROLE_LETTER[Group ?? roleLetter ?? ''] ?? 'other';
  return {
    id: GlobalKey,
    name: personName,
    group: formTutorKeys.includes(GlobalKey) ? 'formTutors' : roleGroup,
    description: pupilName,
    remoteRef: Name,
  };
}

/** Returns each teacher's subjects by box key. The address book is usable without them. */
async function fetchTeacherSubjects(client: PupilClient): Promise<Map<string, string>> {
  const period = client.reference.periods.find(({ isCurrent }) => isCurrent);
  if (!period) return new Map();
  const { rawRows } = await client
    .fetchPagedList({ path: 'mobile/teacher/byPeriod', query: { periodId: period.id } })
    .catch(() => ({ rawRows: [] }));
  const { rows } = parseRows(teacherSchema, rawRows, 'Teachers', () => null);
  return new Map(
    Object.entries(groupBy(rows, ({ BoxId }) => BoxId)).map(([boxKey, teacherRows]) => [
      boxKey,
      uniq(compact(teacherRows.map(({ Description }) => Description))).join(', '),
    ]),
  );
}

export function createRecipientsTask(client: PupilClient): ResourceTask<'recipients'> {
  return {
    resource: 'recipients',
    scopeKey: 'recipients',
    refresh: 'daily',
    async load() {
      const [rowList, subjectsByBoxKey] = await Promise.all([
        client.fetchList({
          path: 'mobile/addressbook',
          query: { box: getMessageBox(client).key, pupilId: undefined },
          priority: PRIORITIES.userAction,
        }),
        fetchTeacherSubjects(client),
      ]);
      const list = parseList(
        addressSchema,
        rowList,
        'AddressBook',
        (rawRow) => rowKeySchema.safeParse(rawRow).data?.GlobalKey ?? null,
      );
      const recipients = uniqBy(list.rows, ({ GlobalKey }) => GlobalKey).map((row) => {
        const recipient = toRecipient(row, client.reference.formTutorKeys);
        const description = subjectsByBoxKey.get(row.GlobalKey) || recipient.description;
        return { ...recipient, description };
      });
      return createBatch(list, recipients, () => true);
    },
  };
}
