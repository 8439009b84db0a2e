import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, RowGroupItem, ScreenList } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { ResourceNotice } from '../../components/app/ResourceNotice';
import { ResourcePlaceholder } from '../../components/app/ResourcePlaceholder';
import { useRefresh } from '../../components/app/useRefresh';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { MessageRow } from '../../components/messages/MessageRow';
import type { MessageFolder } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectFolderMessages } from '../../store/messages/messageSelectors';
import { OlderMessagesFooter } from './OlderMessagesFooter';

export function FolderList({ folder }: { folder: MessageFolder }) {
  const { t } = useTranslation();
  const services = useServices();
  const profileId = useProfileId();
  const refreshProps = useRefresh();
  const messages = useAppSelector((state) => selectFolderMessages(state, profileId, folder));
  const paging = useMutation({
    mutationFn: () => services.messages.loadOlderMessages(profileId, folder),
  });
  const failure = paging.data ?? null;
  const hasMessages = messages.length > 0;
  const isFirstPageEmpty = useResourceStatus(folder).state === 'loaded' && !hasMessages;
  const isLastPageLoaded = paging.isSuccess && failure === null;

  // A journal that pages by date can have older messages behind an empty first page.
  const { mutate: loadOlderMessages } = paging;
  useEffect(() => {
    if (isFirstPageEmpty) loadOlderMessages();
  }, [isFirstPageEmpty, loadOlderMessages]);

  function loadNextPage(): void {
    // The footer of a failure moves the end of the list, which must not start a retry loop.
    if (hasMessages && !paging.isPending && failure === null) paging.mutate();
  }

  return (
    <ScreenList
      {...refreshProps}
      hasFloatingAction
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === messages.length - 1}>
          <MessageRow message={item} />
        </RowGroupItem>
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        hasMessages ? <ResourceNotice resource={folder} className="mb-3" /> : null
      }
      ListFooterComponent={
        <OlderMessagesFooter
          isLoading={paging.isPending}
          failure={failure}
          onRetry={() => paging.mutate()}
        />
      }
      ListEmptyComponent={
        <ResourcePlaceholder
          resource={folder}
          emptyState={
            isLastPageLoaded && (
              <EmptyState
                icon="mail"
                title={t('messages.list.emptyTitle')}
                message={t(`messages.list.empty.${folder}`)}
              />
            )
          }
        />
      }
    />
  );
}
