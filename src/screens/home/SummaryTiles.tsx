import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfileId } from '../../components/app/ProfileScope';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import type { ResourceStatus } from '../../domain/sync/resourceStatus';
import { selectAttendancePercentage } from '../../store/attendance/attendanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadCount } from '../../store/messages/messageSelectors';
import { MISSING_VALUE } from '../../translations/numberFormatters';
import { useFormatters } from '../../translations/useFormatters';
import { LuckyNumberTile } from './LuckyNumberTile';
import { SummaryTile } from './SummaryTile';

function getMissingValueKey(status: ResourceStatus) {
  return status.state === 'unavailable' ? 'common.states.unavailable' : 'home.tiles.noData';
}

function UnreadTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useProfileId();
  const status = useResourceStatus('inbox');
  const unreadCount = useAppSelector((state) => selectUnreadCount(state, profileId));
  const value = status.state === 'loaded' || unreadCount > 0 ? String(unreadCount) : null;
  return (
    <SummaryTile
      icon="email"
      tint="blue"
      value={value ?? MISSING_VALUE}
      label={t('home.tiles.unread')}
      aria-label={`${t('home.tiles.unreadMessages')}: ${value ?? t(getMissingValueKey(status))}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Messages' })}
    />
  );
}

function AttendanceTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatters();
  const profileId = useProfileId();
  const status = useResourceStatus('attendance');
  const percentage = useAppSelector((state) => selectAttendancePercentage(state, profileId));
  const value = percentage === null ? null : formatPercent(percentage);
  return (
    <SummaryTile
      icon="how-to-reg"
      tint="purple"
      value={value ?? MISSING_VALUE}
      label={t('home.tiles.attendance')}
      aria-label={`${t('home.tiles.attendance')}: ${value ?? t(getMissingValueKey(status))}`}
      onPress={() => navigation.navigate('Attendance')}
    />
  );
}

export const SummaryTiles = memo(function SummaryTiles() {
  const hasLuckyNumbers = useResourceStatus('luckyNumbers').state !== 'unavailable';
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasLuckyNumbers && <LuckyNumberTile />}
      <UnreadTile />
      <AttendanceTile />
    </View>
  );
});
