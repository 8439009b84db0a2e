import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner, ScrollScreen } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { ProfileScope } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';
import { ChildCard } from './ChildCard';

export function FamilyScreen({ navigation }: RootScreenProps<'Family'>) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { accounts, device, refresh } = useServices();
  const today = useToday();
  const profiles = useAppSelector(selectProfiles);
  const isOnline = useAppSelector((state) => state.status.isOnline);
  const refreshMutation = useMutation({ mutationFn: () => refresh.refreshAllProfiles() });

  async function openProfile(profileId: string) {
    await accounts.activateProfile(profileId);
    device.haptics.playLightImpact();
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <ScrollScreen
      header={<BackHeader title={t('family.title')} subtitle={formatLongDate(today)} />}
      isRefreshing={refreshMutation.isPending}
      onRefresh={() => refreshMutation.mutate()}
    >
      {!isOnline && <Banner variant="offline" message={t('home.lastSync.offline')} />}
      {profiles.map(({ id }) => (
        <ProfileScope key={id} profileId={id}>
          <ChildCard onPress={() => void openProfile(id)} />
        </ProfileScope>
      ))}
    </ScrollScreen>
  );
}
