import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { EventRow } from '../../components/events/EventRow';
import type { ResourceStatus } from '../../domain/sync/resourceStatus';
import { useAppSelector } from '../../store/hooks';
import { selectUpcomingEvents } from '../../store/timetable/lessonEventSelectors';
import { SectionPlaceholder } from './SectionPlaceholder';

/** Own events need no journal, so the section itself is never unavailable. */
const LOADED_STATUS: ResourceStatus = {
  state: 'loaded',
  failureKind: null,
  hasUnreadableRecords: false,
};

export const UpcomingEventsSection = memo(function UpcomingEventsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useProfileId();
  const today = useToday();
  const events = useAppSelector((state) => selectUpcomingEvents(state, profileId, today));
  const incompleteStatus = [useResourceStatus('tests'), useResourceStatus('homework')].find(
    ({ state }) => state === 'pending' || state === 'failed',
  );

  return (
    <>
      <SectionHeader
        title={t('home.events.title')}
        action={{
          label: t('common.tabs.agenda'),
          'aria-label': t('home.events.open'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Agenda' }),
        }}
      />
      {events.length > 0 ? (
        <RowGroup>
          {events.map((event) => (
            <EventRow key={event.id} event={event} showDate />
          ))}
        </RowGroup>
      ) : (
        <SectionPlaceholder
          status={incompleteStatus ?? LOADED_STATUS}
          emptyIcon="task-alt"
          emptyTitle={t('home.events.empty')}
        />
      )}
    </>
  );
});
