import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  ScrollScreen,
  SectionHeader,
} from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import { useEventFlagActions } from '../../components/events/useEventFlagActions';
import { selectEventFlags, selectHiddenEvents } from '../../store/agenda/sharingSelectors';
import { useAppSelector } from '../../store/hooks';
import { EVENT_TYPE_ICONS } from '../../theme/icons';
import { EVENT_TYPE_TINTS } from '../../theme/tints';
import { useFormatters } from '../../translations/useFormatters';

function RestoreButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      label={t('agenda.hidden.restore')}
      aria-label={t('agenda.hidden.restoreLabel', { name })}
      onPress={onPress}
      className="mr-1"
    />
  );
}

export function HiddenEventsScreen() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { id: profileId, studentName } = useProfile();
  const { setEventHidden, setAuthorHidden, setClassSharesHidden } = useEventFlagActions();
  const events = useAppSelector((state) => selectHiddenEvents(state, profileId));
  const { hiddenAuthors, areClassSharesHidden } = useAppSelector((state) =>
    selectEventFlags(state, profileId),
  );

  return (
    <ScrollScreen header={<BackHeader title={t('agenda.hidden.title')} subtitle={studentName} />}>
      {areClassSharesHidden && (
        <Banner
          variant="info"
          message={t('agenda.hidden.allHidden')}
          action={{ label: t('agenda.hidden.showAll'), onPress: () => setClassSharesHidden(false) }}
        />
      )}
      {hiddenAuthors.length > 0 && (
        <>
          <SectionHeader title={t('agenda.hidden.authors')} />
          <RowGroup>
            {hiddenAuthors.map((author) => (
              <ListRow
                key={author.uid}
                title={author.name}
                detail={t('agenda.hidden.authorDetail')}
                leading={<Avatar name={author.name} />}
                trailingControl={
                  <RestoreButton
                    name={author.name}
                    onPress={() => setAuthorHidden(author, false)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {events.length > 0 && (
        <>
          <SectionHeader title={t('agenda.hidden.events')} />
          <RowGroup>
            {events.map(({ id, type, topic, date, authorName }) => (
              <ListRow
                key={id}
                title={topic}
                titleLineCount={2}
                detail={`${formatShortDate(date)} · ${authorName}`}
                leading={<IconTile icon={EVENT_TYPE_ICONS[type]} tint={EVENT_TYPE_TINTS[type]} />}
                trailingControl={
                  <RestoreButton name={topic} onPress={() => setEventHidden(id, false)} />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {hiddenAuthors.length + events.length === 0 && !areClassSharesHidden && (
        <EmptyState
          icon="visibility"
          title={t('agenda.hidden.emptyTitle')}
          message={t('agenda.hidden.emptyMessage')}
        />
      )}
    </ScrollScreen>
  );
}
