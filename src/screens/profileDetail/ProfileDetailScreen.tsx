import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, ScrollScreen, SectionHeader, SettingsRow } from '../../components';
import { ExistingProfileScope } from '../../components/accounts/ExistingProfileScope';
import { LoginMethodTile } from '../../components/accounts/LoginMethodTile';
import { NotSyncingBanner } from '../../components/accounts/NotSyncingBanner';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import { SyncBanner } from '../../components/app/SyncBanner';
import { useReloginAction } from '../../components/app/useReloginAction';
import { joinParts } from '../../domain/text';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectProfileAccount } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { ProfileSummary } from './ProfileSummary';
import { RegisterNumberRow } from './RegisterNumberRow';
import { RemoveProfileRow } from './RemoveProfileRow';
import { StopSyncingRow } from './StopSyncingRow';

function ClassRows() {
  const { t } = useTranslation();
  const { registerNumber, formTutorName } = useProfile();
  return (
    <RowGroup>
      {registerNumber === null ? (
        <RegisterNumberRow />
      ) : (
        <SettingsRow
          icon="tag"
          tint="green"
          title={t('accounts.registerNumber.title')}
          value={String(registerNumber)}
        />
      )}
      {formTutorName ? (
        <SettingsRow
          icon="school"
          tint="purple"
          title={t('accounts.detail.formTutor')}
          value={formTutorName}
        />
      ) : null}
    </RowGroup>
  );
}

function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accounts } = useServices();
  const { id: profileId, accountId, role, accountHolderName } = useProfile();
  const account = useAppSelector((state) => selectProfileAccount(state, profileId));
  const reloginAction = useReloginAction(profileId);
  if (!account || !reloginAction) return null;
  const method = accounts.getLoginMethod(account.loginMethodId);

  return (
    <RowGroup>
      <ListRow
        leading={<LoginMethodTile method={method} size="small" />}
        title={method.name}
        detail={joinParts([t(`common.roles.${role}`), accountHolderName])}
      />
      <SettingsRow
        icon="login"
        tint="amber"
        title={reloginAction.label}
        onPress={reloginAction.onPress}
      />
      <SettingsRow
        icon="person-add"
        tint="blue"
        title={t('accounts.sibling.title')}
        onPress={() => navigation.navigate('AddSibling', { accountId })}
      />
      <SettingsRow
        icon="network-check"
        tint="teal"
        title={t('accounts.report.title')}
        onPress={() => navigation.navigate('ConnectionReport', { profileId })}
      />
    </RowGroup>
  );
}

function ProfileDetail() {
  const { t } = useTranslation();
  const { isEnrolled } = useProfile();
  return (
    <ScrollScreen header={<BackHeader title={t('accounts.detail.title')} />}>
      <ProfileSummary />
      <SyncBanner />
      {!isEnrolled && <NotSyncingBanner />}
      <ClassRows />
      <SectionHeader title={t('accounts.detail.account')} />
      <AccountRows />
      <RowGroup>
        {isEnrolled && <StopSyncingRow />}
        <RemoveProfileRow />
      </RowGroup>
    </ScrollScreen>
  );
}

export function ProfileDetailScreen({ route }: RootScreenProps<'ProfileDetail'>) {
  return (
    <ExistingProfileScope profileId={route.params.profileId}>
      <ProfileDetail />
    </ExistingProfileScope>
  );
}
