import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { CardSeparator } from '../../components/school/CardSeparator';
import { ResourceListScreen } from '../../components/school/ResourceListScreen';
import { useAppSelector } from '../../store/hooks';
import { selectAnnouncements } from '../../store/school/schoolSelectors';
import { AnnouncementCard } from './AnnouncementCard';

export function AnnouncementsScreen() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const announcements = useAppSelector((state) => selectAnnouncements(state, profileId));

  return (
    <ResourceListScreen
      resource="announcements"
      title={t('school.announcements.title')}
      data={announcements}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AnnouncementCard announcement={item} />}
      ItemSeparatorComponent={CardSeparator}
      emptyState={
        <EmptyState
          icon="campaign"
          title={t('school.announcements.emptyTitle')}
          message={t('school.announcements.emptyMessage')}
        />
      }
    />
  );
}
