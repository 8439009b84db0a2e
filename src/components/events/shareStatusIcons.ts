import type { ShareStatus } from '../../domain/model';
import type { IconName } from '../../theme/icons';

export const SHARE_STATUS_ICONS: Record<ShareStatus, IconName> = {
  private: 'lock-outline',
  queued: 'schedule',
  published: 'groups',
  unshareQueued: 'schedule',
  shareRefused: 'error-outline',
  unshareRefused: 'error-outline',
};
