import { useTranslation } from 'react-i18next';

import { Button, RowGroup, SettingsRow, Sheet } from '../../components';
import { CHANGE_KIND_APPEARANCE } from '../../components/notifications/changeKindAppearance';
import { useNotificationPermission } from '../../components/notifications/useNotificationPermission';
import { selectProfiles } from '../../store/accounts/accountSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { promptAnswered } from '../../store/notifications/notificationLogSlice';

/** Gives the reason before the system's permission dialog, once, when the first profile exists. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, requestPermission } = useNotificationPermission();
  const isDue = useAppSelector(
    (state) => selectProfiles(state).length > 0 && !state.notificationLog.isPromptAnswered,
  );

  const closePrompt = () => dispatch(promptAnswered());

  function allowNotifications() {
    closePrompt();
    requestPermission();
  }

  return (
    <Sheet
      isVisible={isDue && permission === 'undetermined'}
      onClose={closePrompt}
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.message')}
    >
      <RowGroup>
        <SettingsRow {...CHANGE_KIND_APPEARANCE.grade} title={t('notifications.prompt.grades')} />
        <SettingsRow {...CHANGE_KIND_APPEARANCE.lesson} title={t('notifications.prompt.lessons')} />
        <SettingsRow icon="bedtime" tint="indigo" title={t('notifications.prompt.night')} />
      </RowGroup>
      <Button
        icon="notifications"
        label={t('notifications.prompt.allow')}
        onPress={allowNotifications}
      />
      <Button variant="secondary" label={t('notifications.prompt.decline')} onPress={closePrompt} />
    </Sheet>
  );
}
