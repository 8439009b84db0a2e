import { useMemo, useState } from 'react';

import { useProfileId } from '../../components/app/ProfileScope';
import { searchMessages, type SearchEntry } from '../../domain/messages/messageSearch';
import type { MessageFolder } from '../../domain/model';
import { parseSearchQuery } from '../../domain/search';
import { useAppSelector } from '../../store/hooks';
import { selectSearchEntries } from '../../store/messages/messageSelectors';

interface FolderSearch {
  terms: readonly string[];
  matches: Record<MessageFolder, SearchEntry[]>;
}

/** `search` is null without a query. The index is built on focus, ahead of the first keystroke. */
export function useMessageSearch() {
  const profileId = useProfileId();
  const [query, setQuery] = useState('');
  const [wasFocused, setWasFocused] = useState(false);
  const isActive = wasFocused || query !== '';
  const inbox = useAppSelector((state) =>
    isActive ? selectSearchEntries(state, profileId, 'inbox') : null,
  );
  const sent = useAppSelector((state) =>
    isActive ? selectSearchEntries(state, profileId, 'sent') : null,
  );

  const search = useMemo((): FolderSearch | null => {
    const terms = parseSearchQuery(query);
    if (terms.length === 0 || !inbox || !sent) return null;
    const matches = { inbox: searchMessages(inbox, terms), sent: searchMessages(sent, terms) };
    return { terms, matches };
  }, [query, inbox, sent]);

  const fieldProps = { value: query, onChangeText: setQuery, onFocus: () => setWasFocused(true) };
  return { search, fieldProps };
}
