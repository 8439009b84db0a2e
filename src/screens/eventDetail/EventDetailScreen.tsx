import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CheckboxRow,
  EmptyState,
  IconButton,
  RowGroup,
  ScrollScreen,
} from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { useEventFlagActions } from '../../components/events/useEventFlagActions';
import { useOwnEventActions } from '../../components/events/useOwnEventActions';
import type { ShareStatus } from '../../domain/model';
import type { RootScreenProps } from '../../routes/routeParams';
import { selectAgendaEvent } from '../../store/agenda/agendaSelectors';
import { selectOwnEvent } from '../../store/agenda/sharingSelectors';
import { useAppSelector } from '../../store/hooks';
import { EventDescription } from './EventDescription';
import { EventFacts } from './EventFacts';
import { EventHero } from './EventHero';
import { OwnEventActions } from './OwnEventActions';
import { SharedEventActions } from './SharedEventActions';

function ShareBanner({ status }: { status: ShareStatus | null }) {
  const { t } = useTranslation();
  if (status === null || status === 'private' || status === 'published') return null;
  const isRefused = status === 'shareRefused' || status === 'unshareRefused';
  return (
    <Banner
      variant={isRefused ? 'error' : 'offline'}
      message={t(`agenda.shareProblems.${status}`)}
    />
  );
}

export function EventDetailScreen({ route, navigation }: RootScreenProps<'EventDetail'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { id: profileId, studentName } = useProfile();
  const { setEventsDone } = useEventFlagActions();
  const ownEventActions = useOwnEventActions(eventId);
  const storedEvent = useAppSelector((state) => selectAgendaEvent(state, profileId, eventId));
  const ownEvent = useAppSelector((state) => selectOwnEvent(state, eventId));
  useMarkSeenOnLeave('event', [eventId]);

  // An event that the user deletes or hides stays on the screen while the screen closes.
  const [lastEvent, setLastEvent] = useState(storedEvent);
  if (storedEvent && storedEvent !== lastEvent) setLastEvent(storedEvent);
  const isClosing = !useIsFocused() || ownEventActions.deletion.isPending;
  const event = isClosing ? lastEvent : storedEvent;

  if (!event) {
    return (
      <ScrollScreen header={<BackHeader title={t('agenda.detail.title')} />}>
        <EmptyState
          variant="unavailable"
          icon="event-busy"
          title={t('agenda.detail.missingTitle')}
          message={t('agenda.detail.missingMessage')}
        />
      </ScrollScreen>
    );
  }

  const isOwn = event.source === 'own';
  const editButton = isOwn && (
    <IconButton
      icon="edit"
      label={t('common.actions.edit')}
      onPress={() => navigation.navigate('EventEditor', { eventId })}
    />
  );

  return (
    <ScrollScreen
      header={
        <BackHeader
          title={t(`common.eventTypes.${event.type}`)}
          subtitle={studentName}
          action={editButton}
        />
      }
    >
      <ShareBanner status={event.shareStatus} />
      <EventHero event={event} />
      <RowGroup>
        <CheckboxRow
          title={t('agenda.detail.done')}
          isChecked={event.isDone}
          onChange={(isDone) => setEventsDone([eventId], isDone)}
        />
      </RowGroup>
      {event.notes ? <EventDescription notes={event.notes} /> : null}
      <AttachmentList attachments={event.attachments} />
      <EventFacts event={event} />
      {isOwn && ownEvent && <OwnEventActions event={ownEvent} actions={ownEventActions} />}
      {event.source === 'shared' && <SharedEventActions eventId={eventId} />}
    </ScrollScreen>
  );
}
