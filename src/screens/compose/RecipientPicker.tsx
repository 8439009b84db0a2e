import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EmptyState,
  RowGroupItem,
  ScreenList,
  SearchField,
  SectionHeader,
  Text,
} from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { ResourcePlaceholder } from '../../components/app/ResourcePlaceholder';
import { searchAddressBook, type AddressBookSection } from '../../domain/messages/addressBook';
import type { Recipient } from '../../domain/model';
import { parseSearchQuery } from '../../domain/search';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectAddressBook } from '../../store/messages/messageSelectors';
import { RecipientRow } from './RecipientRow';

type ListItem =
  | { type: 'heading'; group: Recipient['group'] }
  | { type: 'recipient'; recipient: Recipient; isFirst: boolean; isLast: boolean };

function toListItems({ group, recipients }: AddressBookSection): ListItem[] {
  return [
    { type: 'heading', group },
    ...recipients.map((recipient, index) => ({
      type: 'recipient' as const,
      recipient,
      isFirst: index === 0,
      isLast: index === recipients.length - 1,
    })),
  ];
}

interface RecipientPickerProps {
  selectedRecipients: readonly Recipient[];
  onToggle: (recipient: Recipient) => void;
  onClose: () => void;
}

/** The content of a bottom `Overlay`. A `Sheet` scrolls by itself, so it cannot hold a list. */
export function RecipientPicker({ selectedRecipients, onToggle, onClose }: RecipientPickerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { messages } = useServices();
  const profileId = useProfileId();
  const addressBook = useAppSelector((state) => selectAddressBook(state, profileId));
  const [query, setQuery] = useState('');
  const terms = useMemo(() => parseSearchQuery(query), [query]);
  const items = useMemo(
    () => searchAddressBook(addressBook, terms).flatMap(toListItems),
    [addressBook, terms],
  );
  const selectedCount = selectedRecipients.length;

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'heading') {
      return <SectionHeader isInList title={t(`messages.recipients.groups.${item.group}`)} />;
    }
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <RecipientRow
          recipient={item.recipient}
          terms={terms}
          isSelected={selectedRecipients.some(({ id }) => id === item.recipient.id)}
          onToggle={onToggle}
        />
      </RowGroupItem>
    );
  }

  const placeholder =
    addressBook.length > 0 ? (
      <EmptyState variant="noResults" message={t('messages.recipients.noResults')} />
    ) : (
      <ResourcePlaceholder
        resource="recipients"
        onRetry={() => void messages.loadAddressBook(profileId, true)}
        emptyState={
          <EmptyState
            icon="person"
            title={t('messages.recipients.emptyTitle')}
            message={t('messages.recipients.empty')}
          />
        }
      />
    );

  return (
    <View
      className="flex-1 rounded-t-hero bg-background"
      style={{ marginTop: insets.top + 12, paddingBottom: insets.bottom }}
    >
      <View className="gap-3 px-4 pb-2 pt-5">
        <Text variant="section" role="heading" className="px-1">
          {t('messages.recipients.title')}
        </Text>
        <SearchField
          label={t('messages.recipients.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <View className="flex-1">
        <ScreenList
          data={items}
          keyExtractor={(item) => (item.type === 'heading' ? item.group : item.recipient.id)}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          ListEmptyComponent={placeholder}
        />
      </View>
      <Button
        label={
          selectedCount > 0
            ? t('messages.recipients.doneCount', { selectedCount })
            : t('common.actions.done')
        }
        onPress={onClose}
        className="mx-4 my-3"
      />
    </View>
  );
}
