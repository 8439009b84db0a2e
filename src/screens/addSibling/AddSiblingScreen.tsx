import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Button,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  SettingsRow,
  Text,
  useAppToast,
} from '../../components';
import { ExistingProfileScope } from '../../components/accounts/ExistingProfileScope';
import { StudentCheckboxRow } from '../../components/accounts/StudentCheckboxRow';
import { useStudentChoice } from '../../components/accounts/useStudentChoice';
import { BackHeader } from '../../components/app/BackHeader';
import type { Account } from '../../domain/model';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectAccount, selectAccountProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { SiblingPlaceholder } from './SiblingPlaceholder';

/** A device registration can cover only the students that the account had at that time. */
function MissingSiblingRows({ loginMethodId }: { loginMethodId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('accounts.sibling.missingTitle')} />
      <RowGroup>
        <SettingsRow
          icon="login"
          tint="amber"
          title={t('sync.signInAgain')}
          detail={t('accounts.sibling.signInAgainDetail')}
          onPress={() => navigation.navigate('Login', { loginMethodId })}
        />
        <SettingsRow
          icon="person-add"
          tint="blue"
          title={t('accounts.sibling.otherLogin')}
          detail={t('accounts.sibling.otherLoginDetail')}
          onPress={() => navigation.navigate('AddAccount')}
        />
      </RowGroup>
    </>
  );
}

function AddSibling({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useAppToast();
  const { accounts, device } = useServices();
  const query = useQuery({
    queryKey: ['siblings', account.id],
    queryFn: () => accounts.fetchSiblings(account.id),
    gcTime: 0,
  });
  const siblings = query.data ?? [];
  const choice = useStudentChoice(siblings);
  const chosenCount = choice.chosenStudents.length;
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      accounts.activateAndSyncProfiles(
        await accounts.addSiblings(account.id, choice.chosenStudents),
      ),
    onError: () => showToast(t('common.saveFailed')),
  });

  function openHome() {
    device.haptics.playLightImpact();
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  const addButton = (
    <Button
      label={
        chosenCount > 0
          ? t('accounts.selection.add', { count: chosenCount })
          : t('accounts.header.addProfile')
      }
      isDisabled={chosenCount === 0}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onSuccess: openHome })}
    />
  );

  return (
    <ScrollScreen
      header={
        <BackHeader
          title={t('accounts.sibling.title')}
          subtitle={accounts.getLoginMethod(account.loginMethodId).name}
        />
      }
      footer={siblings.length > 0 && addButton}
    >
      {siblings.length === 0 ? (
        <SiblingPlaceholder query={query} />
      ) : (
        <>
          <Text className="px-1 text-muted">{t('accounts.selection.instructions')}</Text>
          <RowGroup>
            {siblings.map((student) => (
              <StudentCheckboxRow key={student.studentKey} student={student} choice={choice} />
            ))}
          </RowGroup>
        </>
      )}
      <MissingSiblingRows loginMethodId={account.loginMethodId} />
    </ScrollScreen>
  );
}

export function AddSiblingScreen({ route }: RootScreenProps<'AddSibling'>) {
  const { accountId } = route.params;
  const account = useAppSelector((state) => selectAccount(state, accountId));
  const profileId = useAppSelector((state) => selectAccountProfiles(state, accountId)[0]?.id);
  return (
    <ExistingProfileScope profileId={profileId}>
      {account && <AddSibling account={account} />}
    </ExistingProfileScope>
  );
}
