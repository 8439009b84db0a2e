import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider, Icon, ListRow, OptionRow, Overlay } from '../../components';
import { ProfileAvatar } from '../../components/accounts/ProfileAvatar';
import { ProfileStatusTag } from '../../components/accounts/ProfileStatusTag';
import { describeStudent } from '../../components/accounts/studentDescription';
import { useProfileId } from '../../components/app/ProfileScope';
import { useServices } from '../../services/ServicesContext';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import type { IconName } from '../../theme/icons';
import { FLOATING_SHADOW, SCREEN_MARGIN } from '../../theme/shape';

/** The distance from the top safe area to the lower edge of the header's buttons. */
const TOP_OFFSET = 58;

function ActionRow({ icon, ...rowProps }: { icon: IconName; title: string; onPress: () => void }) {
  return (
    <>
      <Divider />
      <ListRow
        leading={
          <View className="h-10 w-10 items-center justify-center rounded-full bg-background">
            <Icon name={icon} size={22} />
          </View>
        }
        {...rowProps}
      />
    </>
  );
}

/** `DropdownList` holds only text, and a row here has an avatar and a status tag. */
function SwitcherRows({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accounts, device } = useServices();
  const activeProfileId = useProfileId();
  const profiles = useAppSelector(selectProfiles);
  const options = profiles.map((profile) => ({
    value: profile.id,
    label: profile.studentName,
    detail: describeStudent(profile, profiles, t),
    leading: <ProfileAvatar profile={profile} />,
    trailing: <ProfileStatusTag profile={profile} />,
  }));

  function switchProfile(profileId: string) {
    onClose();
    if (profileId === activeProfileId) return;
    device.haptics.playLightImpact();
    void accounts.activateProfile(profileId);
  }

  function openScreen(screenName: 'Family' | 'AddAccount') {
    onClose();
    navigation.navigate(screenName);
  }

  return (
    <ScrollView bounces={false}>
      <View role="radiogroup" aria-label={t('accounts.header.switchProfile')}>
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <OptionRow
              option={option}
              isSelected={option.value === activeProfileId}
              onPress={() => switchProfile(option.value)}
            />
          </Fragment>
        ))}
      </View>
      {profiles.length > 1 && (
        <ActionRow
          icon="groups"
          title={t('accounts.header.familyView')}
          onPress={() => openScreen('Family')}
        />
      )}
      <ActionRow
        icon="add"
        title={t('accounts.header.addProfile')}
        onPress={() => openScreen('AddAccount')}
      />
    </ScrollView>
  );
}

interface ProfileSwitcherProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ProfileSwitcher({ isVisible, onClose }: ProfileSwitcherProps) {
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + TOP_OFFSET,
    marginBottom: insets.bottom + SCREEN_MARGIN,
  };
  return (
    <Overlay placement="top" isVisible={isVisible} onClose={onClose}>
      <View className="mx-3 shrink rounded-card bg-surface" style={[margins, FLOATING_SHADOW]}>
        <View className="shrink overflow-hidden rounded-card">
          <SwitcherRows onClose={onClose} />
        </View>
      </View>
    </Overlay>
  );
}
