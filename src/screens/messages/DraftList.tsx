import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  IconTile,
  ListRow,
  RowGroupItem,
  ScreenList,
  Tag,
  Text,
} from '../../components';
import { DiscardDraftDialog } from '../../components/messages/DiscardDraftDialog';
import type { Draft } from '../../domain/messages/draft';
import { collapseWhitespace, sliceText } from '../../domain/text';
import { useAppDispatch } from '../../store/hooks';
import { draftRemoved } from '../../store/messages/draftsSlice';

const MAX_PREVIEW_LENGTH = 120;

function DraftRow({ draft, onDiscard }: { draft: Draft; onDiscard: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recipients, subject, text } = draft.content;
  const subjectLabel = collapseWhitespace(subject) || t('messages.noSubject');
  const preview = collapseWhitespace(sliceText(text, MAX_PREVIEW_LENGTH));

  return (
    <ListRow
      title={recipients.map(({ name }) => name).join(', ') || t('messages.noRecipient')}
      titleLineCount={1}
      leading={<IconTile icon="edit-note" tint="gray" />}
      onPress={() => navigation.navigate('Compose', draft.context)}
      trailingControl={
        <IconButton
          variant="plain"
          icon="delete-outline"
          label={t('messages.drafts.discardNamed', { subject: subjectLabel })}
          onPress={onDiscard}
        />
      }
    >
      <Text variant="label" numberOfLines={1} className="font-medium">
        {subjectLabel}
      </Text>
      {preview !== '' && (
        <Text variant="detail" numberOfLines={1}>
          {preview}
        </Text>
      )}
      {draft.unconfirmedAttempt && (
        <View className="mt-1.5">
          <Tag tint="amber" icon="warning" label={t('messages.drafts.deliveryUnknown')} />
        </View>
      )}
    </ListRow>
  );
}

export function DraftList({ drafts }: { drafts: readonly Draft[] }) {
  const dispatch = useAppDispatch();
  const [draftToDiscard, setDraftToDiscard] = useState<Draft | null>(null);

  function discardDraft(): void {
    if (draftToDiscard) dispatch(draftRemoved(draftToDiscard));
    setDraftToDiscard(null);
  }

  return (
    <>
      <ScreenList
        hasFloatingAction
        data={drafts}
        keyExtractor={({ key }) => key}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === drafts.length - 1}>
            <DraftRow draft={item} onDiscard={() => setDraftToDiscard(item)} />
          </RowGroupItem>
        )}
      />
      <DiscardDraftDialog
        isVisible={draftToDiscard !== null}
        onConfirm={discardDraft}
        onCancel={() => setDraftToDiscard(null)}
      />
    </>
  );
}
