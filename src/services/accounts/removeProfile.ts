import { getProfileDirectory } from '../../domain/attachmentPath';
import {
  selectAccountProfiles,
  selectActiveProfileId,
  selectProfileAccount,
} from '../../store/accounts/accountSelectors';
import { profileRemoved } from '../../store/accounts/accountsSlice';
import type { ComputerLinkService } from '../notifications/computerLinkService';
import type { ServiceContext } from '../serviceContext';
import type { CredentialVault } from './credentialVault';
import { waitForSyncs } from './runningSyncs';
import { signOut } from './signOut';

interface RemovalDependencies {
  vault: CredentialVault;
  computerLinks: ComputerLinkService;
}

/** Deletes the profile and its data without waiting for the network. Rejects when storage fails. */
export async function removeProfile(
  { device, store, persistence, sessions, queryClient }: ServiceContext,
  { vault, computerLinks }: RemovalDependencies,
  profileId: string,
): Promise<void> {
  const account = selectProfileAccount(store.getState(), profileId);
  if (!account) return;

  // Secure storage cannot be listed, so the secrets go first, while their account is still known.
  if (selectAccountProfiles(store.getState(), account.id).length === 1) {
    const secrets = await vault.loadSecrets(account.id).catch(() => null);
    sessions.closeSession(account.id);
    await vault.deleteSecrets(account.id);
    // A running sync would answer the end of its session with a new login.
    void waitForSyncs(queryClient, [profileId]).then(() =>
      signOut(sessions.getAdapter(account.systemType), secrets),
    );
  }

  store.dispatch(profileRemoved(profileId));
  const activeProfileId = selectActiveProfileId(store.getState());
  if (activeProfileId === null) void computerLinks.unlinkAllBrowsers();
  else await persistence.loadJournal(activeProfileId);

  // On a full phone, the deletions free the space that the save needs.
  const deletions = [
    device.files.deleteDirectory(getProfileDirectory(profileId)),
    persistence.deleteObsoleteJournals(),
  ];
  await Promise.allSettled(deletions);
  await Promise.all([persistence.saveUserData(), ...deletions]);
}
