import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, SettingsRow } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useEventFlagActions } from '../../components/events/useEventFlagActions';
import { selectReceivedEvents } from '../../store/agenda/sharingSelectors';
import { useAppSelector } from '../../store/hooks';

/** Only its author can change a shared event; everyone else can hide it. */
export function SharedEventActions({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useProfileId();
  const { setEventHidden, setAuthorHidden } = useEventFlagActions();
  const event = useAppSelector((state) =>
    selectReceivedEvents(state, profileId).find(({ id }) => id === eventId),
  );
  if (!event) return null;
  const author = { uid: event.authorUid, name: event.authorName };

  return (
    <RowGroup>
      <SettingsRow
        icon="visibility-off"
        title={t('agenda.detail.hide')}
        hasChevron={false}
        onPress={() => {
          navigation.goBack();
          setEventHidden(eventId, true);
        }}
      />
      <SettingsRow
        icon="person-off"
        title={t('agenda.detail.hideAuthor', { name: author.name })}
        hasChevron={false}
        onPress={() => {
          navigation.goBack();
          setAuthorHidden(author, true);
        }}
      />
    </RowGroup>
  );
}
