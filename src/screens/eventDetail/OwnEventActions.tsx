import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, RowGroup, SettingsRow } from '../../components';
import { DeleteEventDialog } from '../../components/events/DeleteEventDialog';
import type { useOwnEventActions } from '../../components/events/useOwnEventActions';
import type { OwnEvent } from '../../domain/model';

interface OwnEventActionsProps {
  event: OwnEvent;
  actions: ReturnType<typeof useOwnEventActions>;
}

export function OwnEventActions({ event, actions }: OwnEventActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saving, deletion, errorMessage } = actions;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {errorMessage && <Banner variant="error" message={errorMessage} />}
      <RowGroup>
        {event.share && (
          <SettingsRow
            icon="group-off"
            tint="purple"
            title={t('agenda.detail.unshare')}
            hasChevron={false}
            onPress={() => saving.mutate({ ...event, share: null })}
          />
        )}
        <SettingsRow
          icon="delete"
          tint="red"
          title={t('agenda.deletion.action')}
          titleClassName="text-accent"
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <DeleteEventDialog
        isVisible={isConfirming}
        isShared={event.share !== null}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: () => navigation.goBack() })}
      />
    </>
  );
}
