import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import { createSyncedPhone } from '../../../test/support/syncedPhone';
import { findStaffMember } from '../../domain/messages/addressBook';

installSchoolDayClock();

describe.each([
  ['LIBRUS', LIBRUS_LOGINS.parent],
  ['eduVULCAN', VULCAN_LOGINS.paidParent],
  ['a VULCAN token login', VULCAN_LOGINS.token],
])('the form tutor on %s', (_name, login) => {
  it('has the first name before the surname', async () => {
    const { phone, profileIds } = await createSyncedPhone({ login });
    expect(phone.getProfile(profileIds[0]).formTutorName).toBe('Anna Nowak');
  });

  it('is found in the address book by that name', async () => {
    const { phone, profileIds } = await createSyncedPhone({ login });
    const [profileId] = profileIds;
    await phone.services.messages.loadAddressBook(profileId);

    const recipients = phone.getRecords(profileId, 'recipients');
    const { formTutorName } = phone.getProfile(profileId);
    expect(findStaffMember(recipients, formTutorName)).toMatchObject({ group: 'formTutors' });
  });
});
