import { signInAnonymously, type Auth } from 'firebase/auth';

import { CloudError } from './cloudError';

/** Returns the function that gets the uid, and creates the user when the device has none. */
export function createSignIn(getAuth: () => Auth, hasStoredUser?: () => Promise<boolean>) {
  let pendingSignIn: Promise<string> | null = null;

  async function restoreOrCreateUser(): Promise<string> {
    const auth = getAuth();
    await auth.authStateReady();
    if (auth.currentUser) return auth.currentUser.uid;
    if (await hasStoredUser?.()) {
      throw new CloudError('unreachable', 'The stored user could not be restored in this launch');
    }
    return (await signInAnonymously(auth)).user.uid;
  }

  // Concurrent calls share one sign-in; separate ones would each create a user.
  return function signIn(): Promise<string> {
    pendingSignIn ??= restoreOrCreateUser().finally(() => {
      pendingSignIn = null;
    });
    return pendingSignIn;
  };
}
