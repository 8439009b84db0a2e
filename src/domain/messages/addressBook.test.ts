import { parseSearchQuery } from '../search';
import { createAddressBook, findStaffMember, searchAddressBook } from './addressBook';

const createRecipient = (name, group, description = null) => ({
  id: `${group} ${name}`,
  name,
  group,
  description,
  remoteRef: name,
});

describe('searchAddressBook', () => {
  const addressBook = createAddressBook([
    createRecipient('Żółkiewska Łucja', 'teachers', 'Muzyka'),
    createRecipient('Zając Piotr', 'teachers', 'Fizyka'),
    createRecipient('Wójcik Ewa', 'formTutors'),
  ]);
  const listNames = (query) =>
    searchAddressBook(addressBook, parseSearchQuery(query)).map(({ recipients }) =>
      recipients.map(({ name }) => name),
    );

  it('lists form tutors first, and each group in Polish order', () => {
    expect(listNames('')).toEqual([['Wójcik Ewa'], ['Zając Piotr', 'Żółkiewska Łucja']]);
  });

  it.each(['lucja', 'ZOLK', 'muzyka'])('finds "%s"', (query) => {
    expect(listNames(query)).toEqual([['Żółkiewska Łucja']]);
  });
});

describe('findStaffMember', () => {
  const [tutor, teacher, secretary, parent] = ['formTutors', 'teachers', 'staff', 'parents'].map(
    (group) => createRecipient('Nowak Anna', group),
  );

  it('prefers the form tutor, in any word order', () => {
    expect(findStaffMember([teacher, tutor], 'Anna Nowak')).toBe(tutor);
  });

  it('chooses nobody for an ambiguous name', () => {
    expect(findStaffMember([teacher, secretary], 'Anna Nowak')).toBeNull();
  });

  it('never chooses a parent', () => {
    expect(findStaffMember([parent], 'Anna Nowak')).toBeNull();
  });
});
