import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingActionButton, Screen, SegmentedControl } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { AGENDA_FILTERS, type AgendaFilter } from '../../domain/events/agendaSections';
import type { TabScreenProps } from '../../routes/routeParams';
import { AgendaList } from './AgendaList';

export function AgendaScreen({ navigation }: TabScreenProps<'Agenda'>) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const [filter, setFilter] = useState<AgendaFilter>('all');
  useMarkSeenOnLeave('event');

  function addEvent(): void {
    // A new event is not done, so that filter would hide it.
    if (filter === 'done') setFilter('all');
    navigation.navigate('EventEditor', {});
  }

  return (
    <Screen
      edges={[]}
      header={
        <View className="px-4">
          <SegmentedControl
            label={t('agenda.filterLabel')}
            options={AGENDA_FILTERS.map((value) => ({
              value,
              label: t(`agenda.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      floatingAction={
        <FloatingActionButton icon="add" label={t('agenda.editor.newTitle')} onPress={addEvent} />
      }
    >
      {/* The key opens each profile's and each filter's list at today, collapsed. */}
      <AgendaList key={`${profileId} ${filter}`} filter={filter} />
    </Screen>
  );
}
