import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ScreenList } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { ResourcePlaceholder } from '../../components/app/ResourcePlaceholder';
import { useToday } from '../../components/app/useClock';
import { useRefresh } from '../../components/app/useRefresh';
import { createAgendaSections, type AgendaFilter } from '../../domain/events/agendaSections';
import { selectSchoolYear } from '../../store/accounts/accountSelectors';
import { selectAgendaEvents } from '../../store/agenda/agendaSelectors';
import { useAppSelector } from '../../store/hooks';
import { createAgendaItems, type AgendaItem, type CollapsibleSection } from './agendaItems';
import { AgendaListItem } from './AgendaListItem';
import { AgendaNotices } from './AgendaNotices';
import { NothingPlanned } from './NothingPlanned';
import { useAgendaResource } from './useAgendaResource';

const getItemKey = (item: AgendaItem) => item.key;
const getItemKind = (item: AgendaItem) => item.kind;

function AgendaPlaceholder({ filter }: { filter: AgendaFilter }) {
  const { t } = useTranslation();
  const { resource } = useAgendaResource();
  if (filter === 'done') {
    return (
      <EmptyState title={t('agenda.empty.doneTitle')} message={t('agenda.empty.doneMessage')} />
    );
  }
  return (
    <View className="grow pt-3">
      <ResourcePlaceholder resource={resource} emptyState={<NothingPlanned />} />
    </View>
  );
}

export function AgendaList({ filter }: { filter: AgendaFilter }) {
  const profileId = useProfileId();
  const today = useToday();
  const refreshProps = useRefresh();
  const events = useAppSelector((state) => selectAgendaEvents(state, profileId));
  const schoolYearStartDate = useAppSelector(
    (state) => selectSchoolYear(state, profileId)?.startDate ?? today,
  );
  const [expandedSections, setExpandedSections] = useState<CollapsibleSection[]>(
    filter === 'done' ? ['earlier'] : [],
  );

  const items = useMemo(() => {
    const sections = createAgendaSections(events, filter, { today, schoolYearStartDate });
    return createAgendaItems(sections, expandedSections);
  }, [events, filter, today, schoolYearStartDate, expandedSections]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<AgendaItem>) => (
      <AgendaListItem
        item={item}
        today={today}
        onExpand={(section) => setExpandedSections((sections) => [...sections, section])}
      />
    ),
    [today],
  );

  return (
    <ScreenList
      hasFloatingAction
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      ListHeaderComponent={<AgendaNotices hasItems={items.length > 0} />}
      ListEmptyComponent={<AgendaPlaceholder filter={filter} />}
      {...refreshProps}
    />
  );
}
