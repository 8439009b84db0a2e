import { groupByKey } from '../collections';
import type { Recipient } from '../model';
import { matchesSearchTerms, normalizeSearchText, parseSearchQuery } from '../search';
import { comparePolishText } from '../text';

type RecipientGroup = Recipient['group'];

const STAFF_GROUPS: RecipientGroup[] = ['formTutors', 'teachers', 'staff'];
const GROUP_ORDER: RecipientGroup[] = [...STAFF_GROUPS, 'parents', 'students', 'other'];

interface AddressBookEntry {
  recipient: Recipient;
  searchText: string;
}

export interface AddressBookSection {
  group: RecipientGroup;
  recipients: Recipient[];
}

/** The entries are sorted by name. */
export function createAddressBook(recipients: readonly Recipient[]): AddressBookEntry[] {
  return [...recipients]
    .sort((left, right) => comparePolishText(left.name, right.name))
    .map((recipient) => ({
      recipient,
      searchText: normalizeSearchText(`${recipient.name} ${recipient.description ?? ''}`),
    }));
}

/** Returns the groups that have a match, form tutors first. */
export function searchAddressBook(
  entries: readonly AddressBookEntry[],
  terms: readonly string[],
): AddressBookSection[] {
  const matches = entries
    .filter(({ searchText }) => matchesSearchTerms(searchText, terms))
    .map(({ recipient }) => recipient);
  const recipientsByGroup = groupByKey(matches, ({ group }) => group);
  return GROUP_ORDER.map((group) => ({
    group,
    recipients: recipientsByGroup.get(group) ?? [],
  })).filter(({ recipients }) => recipients.length > 0);
}

/** Journals write one person as `Anna Nowak`, `Nowak Anna` or `Nowak Anna (Nauczyciel)`. */
export function matchesPersonName({ name }: Recipient, personName: string): boolean {
  const recipientWords = parseSearchQuery(name);
  const words = parseSearchQuery(personName);
  return words.length > 0 && words.every((word) => recipientWords.includes(word));
}

/** Prefers a form tutor. Returns null for an ambiguous name, rather than a wrong recipient. */
export function findStaffMember(recipients: readonly Recipient[], name: string): Recipient | null {
  const matches = recipients.filter(
    (recipient) => STAFF_GROUPS.includes(recipient.group) && matchesPersonName(recipient, name),
  );
  const formTutors = matches.filter(({ group }) => group === 'formTutors');
  const candidates = formTutors.length > 0 ? formTutors : matches;
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}
