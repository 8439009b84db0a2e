import type { ReceivedNotification } from './pageState';

export type PermissionState = NotificationPermission | 'unsupported';

export function getPermissionState(): PermissionState {
  return 'Notification' in window ? Notification.permission : 'unsupported';
}

export function showDesktopNotification({ id, title, body, isSilent }: ReceivedNotification): void {
  if (getPermissionState() !== 'granted') return;
  // The tag merges the copies that several open tabs would show.
  const notification = new Notification(title, { body, silent: isSilent, tag: id });
  notification.onclick = () => window.focus();
}
