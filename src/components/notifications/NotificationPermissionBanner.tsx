import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { Banner } from '../feedback/Banner';
import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { links } = useServices().device;
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('notifications.permission.openSettings'), onPress: links.openSystemSettings }
      : { label: t('notifications.prompt.allow'), onPress: requestPermission };
  return (
    <Banner
      variant="warning"
      icon="notifications-off"
      message={t(`notifications.permission.${permission}`)}
      action={action}
    />
  );
}
