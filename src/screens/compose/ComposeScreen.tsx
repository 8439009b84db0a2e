import { useEffect } from 'react';

import { ScrollScreen } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { UnavailableState } from '../../components/app/UnavailableState';
import { useRefresh } from '../../components/app/useRefresh';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { getDraftKey } from '../../domain/messages/draft';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/messages/draftSelectors';
import { ComposeForm } from './ComposeForm';
import { ComposeHeader } from './ComposeHeader';

export function ComposeScreen({ route: { params: context } }: RootScreenProps<'Compose'>) {
  const { messages } = useServices();
  const profileId = useProfileId();
  const { onRefresh } = useRefresh();
  const status = useResourceStatus('inbox');
  const key = getDraftKey(context);
  const hasDraft = useAppSelector((state) => selectDraft(state, { profileId, key }) !== undefined);
  const isOnline = useAppSelector((state) => state.status.isOnline);
  const isAvailable = status.state !== 'unavailable';

  useEffect(() => {
    if (isOnline && isAvailable) void messages.loadAddressBook(profileId);
  }, [messages, profileId, isOnline, isAvailable]);

  // A draft stays readable after the paid tier has ended.
  if (isAvailable || hasDraft) return <ComposeForm key={key} context={context} />;
  return (
    <ScrollScreen header={<ComposeHeader context={context} />}>
      <UnavailableState reason={status.reason} onRetry={onRefresh} />
    </ScrollScreen>
  );
}
