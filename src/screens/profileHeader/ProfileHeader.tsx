import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, Text } from '../../components';
import { ProfileAvatar } from '../../components/accounts/ProfileAvatar';
import { describeStudent } from '../../components/accounts/studentDescription';
import { useProfile } from '../../components/app/ProfileScope';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { ProfileSwitcher } from './ProfileSwitcher';

const MAX_FONT_SCALE = 1.5;

/** `action` is the tab's own button, which precedes the More button. */
export function ProfileHeader({ action }: { action?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const description = useAppSelector((state) => describeStudent(profile, selectProfiles(state), t));
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 pb-3 pt-2">
      <Pressable
        role="button"
        aria-label={`${t('accounts.header.switchProfile')}: ${profile.studentName}, ${description}`}
        aria-expanded={isSwitcherOpen}
        onPress={() => setIsSwitcherOpen(true)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <ProfileAvatar profile={profile} />
        <View className="flex-1">
          <View className="flex-row items-center">
            <Text
              variant="rowTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="shrink font-bold"
            >
              {profile.studentName}
            </Text>
            <Icon name="expand-more" size={22} />
          </View>
          <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {description}
          </Text>
        </View>
      </Pressable>
      {action}
      <IconButton
        icon="apps"
        label={t('accounts.header.more')}
        onPress={() => navigation.navigate('More')}
      />
      <ProfileSwitcher isVisible={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </View>
  );
}
