import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, RowGroupItem, ScreenList } from '../../components';
import { MessageRow } from '../../components/messages/MessageRow';
import { createSnippet, type SearchEntry } from '../../domain/messages/messageSearch';

interface SearchResultListProps {
  entries: readonly SearchEntry[];
  terms: readonly string[];
}

export function SearchResultList({ entries, terms }: SearchResultListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<SearchEntry>>(null);
  const query = terms.join(' ');

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <ScreenList
      ref={listRef}
      hasFloatingAction
      data={entries}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <MessageRow message={item.message} terms={terms} snippet={createSnippet(item, terms)} />
        </RowGroupItem>
      )}
      ListEmptyComponent={<EmptyState variant="noResults" message={t('messages.list.noResults')} />}
    />
  );
}
