import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, ScrollScreen, SectionHeader } from '../../components';
import { ProfileAvatar } from '../../components/accounts/ProfileAvatar';
import { ProfileStatusTag } from '../../components/accounts/ProfileStatusTag';
import { describeStudent } from '../../components/accounts/studentDescription';
import { BackHeader } from '../../components/app/BackHeader';
import type { Account } from '../../domain/model';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectAccounts, selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';

function AccountSection({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const method = useServices().accounts.getLoginMethod(account.loginMethodId);
  const profiles = useAppSelector(selectProfiles);
  return (
    <>
      <SectionHeader title={method.name} />
      <RowGroup>
        {profiles
          .filter(({ accountId }) => accountId === account.id)
          .map((profile) => (
            <ListRow
              key={profile.id}
              title={profile.studentName}
              detail={describeStudent(profile, profiles, t)}
              leading={<ProfileAvatar profile={profile} />}
              detailLineCount={2}
              titleTrailing={<ProfileStatusTag profile={profile} />}
              hasChevron
              onPress={() => navigation.navigate('ProfileDetail', { profileId: profile.id })}
            />
          ))}
      </RowGroup>
    </>
  );
}

export function ProfilesScreen({ navigation }: RootScreenProps<'Profiles'>) {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  return (
    <ScrollScreen header={<BackHeader title={t('accounts.profiles.title')} />}>
      {accounts.map((account) => (
        <AccountSection key={account.id} account={account} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('accounts.header.addProfile')}
        onPress={() => navigation.navigate('AddAccount')}
        className="mt-1"
      />
    </ScrollScreen>
  );
}
