import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { AgendaEvent } from '../../domain/model';
import { EVENT_TYPE_TINTS } from '../../theme/tints';
import { useIsUnseen } from '../app/useIsUnseen';
import { Tag } from '../badges/Tag';
import { Checkbox } from '../controls/Checkbox';
import { ListRow } from '../lists/ListRow';
import { EventRowDetails } from './EventRowDetails';
import { useEventFlagActions } from './useEventFlagActions';

/** Below this window width, the tags would leave too little room for the topic beside them. */
const MIN_INLINE_TAGS_WIDTH = 360;

interface EventRowProps {
  event: AgendaEvent;
  showDate?: boolean;
}

/** An event with its done checkbox. It opens the event's detail screen. */
export const EventRow = memo(function EventRow({ event, showDate = false }: EventRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setEventsDone } = useEventFlagActions();
  const areTagsInline = useWindowDimensions().width >= MIN_INLINE_TAGS_WIDTH;
  const isNew = useIsUnseen('event', event.id);

  const tags = (
    <>
      <Tag label={t(`common.eventTypes.${event.type}`)} tint={EVENT_TYPE_TINTS[event.type]} />
      {isNew && <Tag label={t('common.new')} tint="red" />}
    </>
  );

  return (
    <ListRow
      title={event.topic}
      titleLineCount={2}
      isStruckThrough={event.isDone}
      leadingControl={
        <Checkbox
          label={t('agenda.row.doneLabel', { topic: event.topic })}
          isChecked={event.isDone}
          onChange={(isDone) => setEventsDone([event.id], isDone)}
        />
      }
      trailing={areTagsInline && <View className="items-end gap-1">{tags}</View>}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <EventRowDetails event={event} showDate={showDate} />
      {!areTagsInline && <View className="mt-1 flex-row flex-wrap gap-1">{tags}</View>}
    </ListRow>
  );
});
