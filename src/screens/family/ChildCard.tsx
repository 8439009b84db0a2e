import { countBy } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Divider, Icon, SkeletonRows, Text } from '../../components';
import { ProfileAvatar } from '../../components/accounts/ProfileAvatar';
import { useProfile, useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { CHANGE_KINDS } from '../../domain/model';
import { addDaysToDate } from '../../domain/schoolTime';
import { joinParts } from '../../domain/text';
import { selectActiveProfileId, selectSyncProblem } from '../../store/accounts/accountSelectors';
import { selectUnseenChanges } from '../../store/changes/changeSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsJournalLoaded } from '../../store/journal/journalSelectors';
import { selectNextSchoolDay } from '../../store/timetable/timetableSelectors';
import { useFormatters } from '../../translations/useFormatters';
import { FamilyDay } from './FamilyDay';

function SyncNotice() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const today = useToday();
  const { id: profileId, isEnrolled, lastSyncAt } = useProfile();
  const problem = useAppSelector((state) => selectSyncProblem(state, profileId));
  // The screen has one banner for all children when the phone is offline.
  if (isEnrolled && (problem === null || problem === 'offline')) return null;

  function formatStatusMessage(): string {
    if (!isEnrolled) return t('family.enrolmentEnded');
    if (problem === 'needsRelogin') return t('family.needsRelogin');
    if (lastSyncAt === null) return t('family.syncFailed');
    return t('family.mayBeOutdated', { time: formatTimestamp(lastSyncAt, today) });
  }

  const variant = isEnrolled ? 'warning' : 'info';
  return <Banner variant={variant} message={formatStatusMessage()} className="mx-4 mb-3" />;
}

/** Today, tomorrow and, when tomorrow has no lessons, the next school day. */
function UpcomingDays() {
  const profileId = useProfileId();
  const today = useToday();
  const tomorrow = addDaysToDate(today, 1);
  const nextDate = useAppSelector((state) => selectNextSchoolDay(state, profileId, today)?.date);
  const dates = nextDate && nextDate > tomorrow ? [today, tomorrow, nextDate] : [today, tomorrow];
  return dates.map((date) => (
    <Fragment key={date}>
      <Divider />
      <FamilyDay date={date} />
    </Fragment>
  ));
}

function UnseenSummary() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const changes = useAppSelector((state) => selectUnseenChanges(state, profileId));
  const countsByKind = countBy(changes, ({ summary }) => summary.kind);
  const counts = CHANGE_KINDS.filter((kind) => countsByKind[kind] > 0).map((kind) =>
    t(`family.changes.${kind}`, { count: countsByKind[kind] }),
  );
  const hasChanges = counts.length > 0;
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <Icon
        name={hasChanges ? 'notifications-active' : 'check'}
        color={hasChanges ? 'accent' : 'muted'}
        size={18}
      />
      <Text variant="label" className={hasChanges ? 'flex-1 text-accent' : 'flex-1 text-muted'}>
        {hasChanges ? `${t('family.newItems')}: ${counts.join(', ')}` : t('family.nothingNew')}
      </Text>
    </View>
  );
}

/** Describes the profile of the enclosing `ProfileScope`. */
export function ChildCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { id: profileId, studentName, className, schoolName, isEnrolled } = profile;
  const isActive = useAppSelector(selectActiveProfileId) === profileId;
  const isLoaded = useAppSelector((state) => selectIsJournalLoaded(state, profileId));
  if (!isLoaded) return <SkeletonRows rowCount={3} />;

  return (
    <Card isPadded={false} accessibilityHint={t('family.switchHint')} onPress={onPress}>
      <View className="flex-row items-center gap-3 py-3 pl-4 pr-3">
        <ProfileAvatar profile={profile} />
        <View className="flex-1">
          <Text variant="section">{studentName}</Text>
          <Text variant="detail" numberOfLines={2}>
            {joinParts([className, schoolName])}
          </Text>
        </View>
        {isActive ? (
          <Icon name="check" color="accent" label={t('family.activeProfile')} />
        ) : (
          <Icon name="chevron-right" color="muted" />
        )}
      </View>
      <SyncNotice />
      {isEnrolled && <UpcomingDays />}
      <Divider />
      <UnseenSummary />
    </Card>
  );
}
