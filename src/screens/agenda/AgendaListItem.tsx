import { useTranslation } from 'react-i18next';

import { Button, RowGroupItem, SectionHeader } from '../../components';
import { EventRow } from '../../components/events/EventRow';
import { useEventFlagActions } from '../../components/events/useEventFlagActions';
import type { DateString } from '../../domain/model';
import { useFormatters } from '../../translations/useFormatters';
import type { AgendaItem, CollapsibleSection } from './agendaItems';
import { NothingPlanned } from './NothingPlanned';

function OverdueHeader({ eventIds }: { eventIds: string[] }) {
  const { t } = useTranslation();
  const { setEventsDone } = useEventFlagActions();
  const action = { label: t('agenda.markAllDone'), onPress: () => setEventsDone(eventIds, true) };
  return (
    <SectionHeader
      isInList
      title={t('agenda.overdue')}
      action={eventIds.length > 1 ? action : undefined}
    />
  );
}

interface AgendaListItemProps {
  item: AgendaItem;
  today: DateString;
  onExpand: (section: CollapsibleSection) => void;
}

export function AgendaListItem({ item, today, onExpand }: AgendaListItemProps) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();

  switch (item.kind) {
    case 'overdueHeader':
      return <OverdueHeader eventIds={item.eventIds} />;
    case 'dayHeader':
      return <SectionHeader isInList title={formatDayHeading(item.date, today)} />;
    case 'event':
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <EventRow event={item.event} showDate={item.showDate} />
        </RowGroupItem>
      );
    case 'expander': {
      const isOverdue = item.section === 'overdue';
      return (
        <Button
          variant="text"
          icon={isOverdue ? 'expand-more' : 'history'}
          label={t(isOverdue ? 'agenda.showMoreOverdue' : 'agenda.showEarlier', {
            count: item.eventCount,
          })}
          onPress={() => onExpand(item.section)}
          className={isOverdue ? '-mb-2' : 'mt-2'}
        />
      );
    }
    case 'nothingPlanned':
      return <NothingPlanned />;
  }
}
