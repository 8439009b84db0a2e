import { getPermissionState } from './desktopNotifications';
import { usePolledValue } from './hooks';
import { Icon } from './Icon';
import type { Texts } from './translations';

export function PermissionBanner({ texts }: { texts: Texts }) {
  const permission = usePolledValue(getPermissionState);
  if (permission === 'granted') return null;
  const canAsk = permission === 'default';
  return (
    <div className={canAsk ? 'banner prompt' : 'banner'} role="status">
      <Icon name={canAsk ? 'bell' : 'warning'} />
      <p>{texts.permissions[permission]}</p>
      {canAsk && (
        <button className="button" onClick={() => Notification.requestPermission()}>
          {texts.allow}
        </button>
      )}
    </div>
  );
}
