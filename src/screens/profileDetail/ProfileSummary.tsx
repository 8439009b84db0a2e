import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import { ProfileAvatar } from '../../components/accounts/ProfileAvatar';
import { useProfile } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../translations/useFormatters';

export function ProfileSummary() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const today = useToday();
  const profile = useProfile();
  const { studentName, className, schoolName, lastSyncAt } = profile;
  return (
    <View className="flex-row items-center gap-3.5 px-1 pb-1">
      <ProfileAvatar profile={profile} size="large" />
      <View className="flex-1">
        <Text variant="headline" role="heading">
          {studentName}
        </Text>
        <Text variant="label" className="font-medium text-muted">
          {joinParts([className, schoolName])}
        </Text>
        <Text variant="detail">
          {lastSyncAt === null
            ? t('accounts.profiles.neverSynced')
            : t('accounts.profiles.lastSynced', { time: formatTimestamp(lastSyncAt, today) })}
        </Text>
      </View>
    </View>
  );
}
