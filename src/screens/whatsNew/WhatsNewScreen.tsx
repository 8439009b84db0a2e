import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenList, SectionHeader } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { SyncBanner } from '../../components/app/SyncBanner';
import { useToday } from '../../components/app/useClock';
import { useServices } from '../../services/ServicesContext';
import { selectRecentChangesByDate } from '../../store/changes/changeSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';
import { ChangeRow, type ChangeRowProps } from './ChangeRow';
import { useMarkAllSeenOnClose } from './useMarkAllSeenOnClose';

type ListItem =
  { type: 'heading'; id: string; title: string } | { type: 'row'; id: string; row: ChangeRowProps };

function renderItem({ item }: { item: ListItem }) {
  if (item.type === 'heading') return <SectionHeader isInList title={item.title} />;
  return <ChangeRow {...item.row} />;
}

export function WhatsNewScreen() {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const { refresh } = useServices();
  const today = useToday();
  const changesByDate = useAppSelector((state) => selectRecentChangesByDate(state, today));
  const { mutate, isPending } = useMutation({ mutationFn: () => refresh.refreshAllProfiles() });
  useMarkAllSeenOnClose();

  const items = useMemo(
    () =>
      [...changesByDate].flatMap(([date, changes]): ListItem[] => [
        { type: 'heading', id: date, title: formatDayHeading(date, today) },
        ...changes.map((change, index): ListItem => ({
          type: 'row',
          id: change.id,
          row: { change, isFirst: index === 0, isLast: index === changes.length - 1 },
        })),
      ]),
    [changesByDate, formatDayHeading, today],
  );

  return (
    <Screen
      header={
        <BackHeader
          title={t('notifications.whatsNew.title')}
          subtitle={t('notifications.whatsNew.subtitle')}
        />
      }
    >
      <SyncBanner className="mx-4" />
      <ScreenList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        isRefreshing={isPending}
        onRefresh={() => mutate()}
        ListEmptyComponent={
          <EmptyState
            title={t('notifications.whatsNew.emptyTitle')}
            message={t('notifications.whatsNew.emptyMessage')}
            action={{ label: t('common.actions.refresh'), onPress: () => mutate() }}
          />
        }
      />
    </Screen>
  );
}
