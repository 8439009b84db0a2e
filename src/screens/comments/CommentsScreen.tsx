import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { CardSeparator } from '../../components/school/CardSeparator';
import { ResourceListScreen } from '../../components/school/ResourceListScreen';
import { useAppSelector } from '../../store/hooks';
import { selectNotes } from '../../store/school/schoolSelectors';
import { CommentCard } from './CommentCard';

export function CommentsScreen() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const notes = useAppSelector((state) => selectNotes(state, profileId));
  useMarkSeenOnLeave('note');

  return (
    <ResourceListScreen
      resource="notes"
      title={t('school.comments.title')}
      data={notes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CommentCard note={item} />}
      ItemSeparatorComponent={CardSeparator}
      emptyState={
        <EmptyState
          icon="chat-bubble"
          title={t('school.comments.emptyTitle')}
          message={t('school.comments.emptyMessage')}
        />
      }
    />
  );
}
