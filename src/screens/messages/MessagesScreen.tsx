import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingActionButton, Screen, SearchField, SegmentedControl } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import type { MessageFolder } from '../../domain/model';
import type { TabScreenProps } from '../../routes/routeParams';
import { useAppSelector } from '../../store/hooks';
import { selectCollection } from '../../store/journal/journalSelectors';
import { selectDrafts } from '../../store/messages/draftSelectors';
import { selectCanSendMessages, selectUnreadCount } from '../../store/messages/messageSelectors';
import { DraftList } from './DraftList';
import { FolderList } from './FolderList';
import { SearchResultList } from './SearchResultList';
import { useMessageSearch } from './useMessageSearch';

type Section = MessageFolder | 'drafts';

export function MessagesScreen({ navigation }: TabScreenProps<'Messages'>) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const { search, fieldProps } = useMessageSearch();
  const drafts = useAppSelector((state) => selectDrafts(state, profileId));
  const unreadCount = useAppSelector((state) => selectUnreadCount(state, profileId));
  const canSend = useAppSelector((state) => selectCanSendMessages(state, profileId));
  const hasMessages = useAppSelector((state) =>
    (['inbox', 'sent'] as const).some(
      (folder) => selectCollection(state, profileId, folder).length > 0,
    ),
  );

  const [section, setSection] = useState<Section>('inbox');
  const hasDraftsSection = drafts.length > 0 && !search;
  if (section === 'drafts' && !hasDraftsSection) setSection('inbox');

  function createOption(value: Section, count: number) {
    const name = t(`messages.folders.${value}`);
    return { value, label: count > 0 || search ? `${name} · ${count}` : name };
  }

  function renderList() {
    if (section === 'drafts') return <DraftList drafts={drafts} />;
    if (!search) return <FolderList key={section} folder={section} />;
    return (
      <SearchResultList key={section} entries={search.matches[section]} terms={search.terms} />
    );
  }

  return (
    <Screen
      edges={[]}
      header={
        (canSend || hasMessages || hasDraftsSection) && (
          <View className="gap-3 px-4 pb-3">
            <SearchField label={t('messages.search')} {...fieldProps} />
            <SegmentedControl
              label={t('messages.folders.label')}
              value={section}
              onChange={setSection}
              options={[
                createOption('inbox', search?.matches.inbox.length ?? unreadCount),
                createOption('sent', search?.matches.sent.length ?? 0),
                ...(hasDraftsSection ? [createOption('drafts', drafts.length)] : []),
              ]}
            />
          </View>
        )
      }
      floatingAction={
        canSend && (
          <FloatingActionButton
            icon="edit"
            label={t('messages.compose.title')}
            onPress={() => navigation.navigate('Compose', {})}
          />
        )
      }
    >
      {renderList()}
    </Screen>
  );
}
