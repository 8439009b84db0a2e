import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppToast } from '../../components';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import type { Student } from '../../domain/model';
import type { LoginValues } from '../../journals/loginMethod';
import type { RootParams } from '../../routes/routeParams';
import type { PendingAccount } from '../../services/accounts/saveAccount';
import { useServices } from '../../services/ServicesContext';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { StorageWriteError } from '../../store/persistence/storageFormat';

export type SignInFlow = ReturnType<typeof useSignInFlow>;

function useIsMountedRef() {
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}

/** From the submitted values to stored profiles. `pending` is set while the user chooses students. */
export function useSignInFlow({ loginMethodId, reloginAccountId }: RootParams['Login']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useAppToast();
  const { accounts, refresh, store, device } = useServices();
  const [pending, setPending] = useState<PendingAccount | null>(null);
  const [hasTypedText, setHasTypedText] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(hasTypedText && pending === null);
  const isMountedRef = useIsMountedRef();
  const isRunningRef = useRef(false);

  useEffect(() => {
    if (pending) return () => void accounts.discardSignIn(pending);
  }, [accounts, pending]);

  // A step is a closure without a result, so the mutation's variables and data hold no secret.
  const mutation = useMutation({
    mutationFn: (runStep: () => Promise<void>) => runStep(),
    onError(error) {
      // The first profile closes this screen before its save can fail.
      if (error instanceof StorageWriteError && selectProfiles(store.getState()).length === 0) {
        showToast(t('common.saveFailed'));
      }
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function startStep(runStep: () => Promise<void>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(runStep);
  }

  async function addStudents(account: PendingAccount, students: Student[]) {
    const hadProfiles = selectProfiles(store.getState()).length > 0;
    await accounts.activateAndSyncProfiles(await accounts.addProfiles(account, students));
    device.haptics.playLightImpact();
    allowLeaving();
    // With the first profile, the navigator opens Home by itself.
    if (hadProfiles && isMountedRef.current) {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }

  function closeScreen() {
    allowLeaving();
    if (isMountedRef.current) navigation.goBack();
  }

  async function renewLogin(account: PendingAccount, students: Student[]) {
    void refresh.refreshProfiles(await accounts.addProfiles(account, students), true);
    closeScreen();
  }

  async function signIn(values: LoginValues) {
    const account = await accounts.signIn(loginMethodId, values);
    if (!isMountedRef.current) return accounts.discardSignIn(account);

    const { students } = account;
    const knownStudents = reloginAccountId
      ? accounts.findAccountStudents(account, reloginAccountId)
      : [];
    const isOnlyChoice = !reloginAccountId && students.length === 1 && students[0]?.isEnrolled;
    try {
      if (knownStudents.length > 0) await renewLogin(account, knownStudents);
      else if (isOnlyChoice) await addStudents(account, students);
      else setPending(account);
    } catch (error) {
      void accounts.discardSignIn(account);
      throw error;
    }
  }

  return {
    pending,
    discardDialog,
    setHasTypedText,
    closeScreen,
    error: mutation.error,
    /** Stays true after the last step, while the screen closes. */
    isBusy: mutation.isPending || (mutation.isSuccess && pending === null),
    clearError: () => {
      if (mutation.isError) mutation.reset();
    },
    submitValues: (values: LoginValues) => startStep(() => signIn(values)),
    submitStudents: (account: PendingAccount, students: Student[]) =>
      startStep(() => addStudents(account, students)),
  };
}
