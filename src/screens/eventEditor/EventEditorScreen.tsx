import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, ScrollScreen } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import { useOpenDeepLink } from '../../components/app/useOpenDeepLink';
import { DeleteEventDialog } from '../../components/events/DeleteEventDialog';
import { useOwnEventActions } from '../../components/events/useOwnEventActions';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { parseEventFormErrorCode, type EventFormOutput } from '../../domain/events/eventForm';
import { joinParts } from '../../domain/text';
import type { RootScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectOwnEvent } from '../../store/agenda/sharingSelectors';
import { useAppSelector } from '../../store/hooks';
import { EventFields } from './EventFields';
import { ShareField } from './ShareField';
import { useEventForm } from './useEventForm';
import { useEventShare } from './useEventShare';

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>) {
  const { eventId: editedEventId, initialValues } = route.params;
  const { t } = useTranslation();
  const { cryptography } = useServices().device;
  const { id: profileId, studentName, className } = useProfile();
  // One id for the life of the editor, so that a repeated Save makes no duplicate.
  const [eventId] = useState(() => editedEventId ?? cryptography.createUuid());
  const storedEvent = useAppSelector((state) => selectOwnEvent(state, eventId));
  const form = useEventForm(storedEvent, initialValues);
  const share = useEventShare(storedEvent);
  const { saving, deletion, errorMessage } = useOwnEventActions(eventId);
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isEditing = editedEventId !== undefined;
  const openDeepLink = useOpenDeepLink();
  // Shown by the Save button, since the date and the sharing switch may not fit on one screen.
  const dateErrorCode = parseEventFormErrorCode(form.formState.errors.date?.message);
  const footerMessage = dateErrorCode ? t(`agenda.editor.errors.${dateErrorCode}`) : errorMessage;

  /** A link, because a notification tap can have activated another profile in the meantime. */
  function returnToAgenda(): void {
    allowLeaving();
    void openDeepLink({ target: 'agenda', profileId });
  }

  function saveEvent({ isShared, ...content }: EventFormOutput): void {
    const input = { ...content, profileId, share: isShared ? share : null };
    saving.mutate(input, { onSuccess: returnToAgenda });
  }

  const deleteButton = isEditing && (
    <IconButton
      icon="delete"
      label={t('agenda.deletion.action')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <ScrollScreen
      header={
        <BackHeader
          backKind="close"
          title={t(isEditing ? 'agenda.editor.editTitle' : 'agenda.editor.newTitle')}
          subtitle={joinParts([studentName, className])}
          action={deleteButton}
        />
      }
      footer={
        <>
          {footerMessage && <Banner variant="error" message={footerMessage} />}
          <Button
            label={t('common.actions.save')}
            isLoading={saving.isPending}
            onPress={() => void form.handleSubmit(saveEvent)()}
          />
        </>
      }
    >
      <EventFields form={form} />
      <ShareField form={form} share={share} />
      <DeleteEventDialog
        isVisible={isConfirmingDeletion}
        isShared={Boolean(storedEvent?.share)}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: returnToAgenda })}
      />
      {discardDialog}
    </ScrollScreen>
  );
}
