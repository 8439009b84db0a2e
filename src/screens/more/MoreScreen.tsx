import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ScrollScreen, SettingsRow } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import { TitledGroup } from '../../components/settings/TitledGroup';
import type { RootScreenProps } from '../../routes/routeParams';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { selectAttendancePercentage } from '../../store/attendance/attendanceSelectors';
import { selectUnseenChanges, selectUnseenRecordIds } from '../../store/changes/changeSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';
import { CalendarExportRow } from './CalendarExportRow';
import { DestinationRow } from './DestinationRow';

export function MoreScreen({ navigation }: RootScreenProps<'More'>) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { id: profileId, studentName } = useProfile();
  const hasSeveralProfiles = useAppSelector((state) => selectProfiles(state).length > 1);
  const percentage = useAppSelector((state) => selectAttendancePercentage(state, profileId));
  // What's new lists the changes of every profile.
  const unseenChangeCount = useAppSelector((state) =>
    sumBy(selectProfiles(state), ({ id }) => selectUnseenChanges(state, id).length),
  );
  const unseenAbsenceCount = useAppSelector(
    (state) => selectUnseenRecordIds(state, profileId, 'absence').size,
  );
  const unseenNoteCount = useAppSelector(
    (state) => selectUnseenRecordIds(state, profileId, 'note').size,
  );

  return (
    <ScrollScreen header={<BackHeader title={t('accounts.header.more')} />}>
      <TitledGroup title={t('school.more.overview')}>
        <DestinationRow
          icon="new-releases"
          tint="red"
          title={t('notifications.whatsNew.title')}
          unseenCount={unseenChangeCount}
          onPress={() => navigation.navigate('WhatsNew')}
        />
        {hasSeveralProfiles && (
          <SettingsRow
            icon="family-restroom"
            tint="purple"
            title={t('family.title')}
            onPress={() => navigation.navigate('Family')}
          />
        )}
      </TitledGroup>

      <TitledGroup title={hasSeveralProfiles ? studentName : t('school.more.school')}>
        <DestinationRow
          icon="how-to-reg"
          tint="green"
          title={t('school.attendance.title')}
          resource="attendance"
          value={percentage === null ? undefined : formatPercent(percentage)}
          unseenCount={unseenAbsenceCount}
          onPress={() => navigation.navigate('Attendance')}
        />
        <DestinationRow
          icon="rate-review"
          tint="amber"
          title={t('school.comments.title')}
          resource="notes"
          unseenCount={unseenNoteCount}
          onPress={() => navigation.navigate('Comments')}
        />
        <DestinationRow
          icon="campaign"
          tint="sky"
          title={t('school.announcements.title')}
          resource="announcements"
          onPress={() => navigation.navigate('Announcements')}
        />
        <DestinationRow
          icon="workspace-premium"
          tint="rose"
          title={t('grades.reportCard.title')}
          resource="grades"
          onPress={() => navigation.navigate('ReportCard')}
        />
        <CalendarExportRow />
      </TitledGroup>

      <TitledGroup title={t('school.more.app')}>
        <SettingsRow
          icon="settings"
          title={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <SettingsRow
          icon="info"
          tint="blue"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </TitledGroup>
    </ScrollScreen>
  );
}
