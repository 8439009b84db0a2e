import type { UnknownAction } from '@reduxjs/toolkit';

import type { DeepLink } from '../../domain/deepLink';
import type { NotificationType } from '../../platform/notifications/notificationGateway';
import {
  profileLogsUpdated,
  type ProfileLog,
} from '../../store/notifications/notificationLogSlice';

export interface NotificationContent {
  type: NotificationType;
  identifier: string;
  title: string;
  body: string;
  link: DeepLink;
}

/** A pending notification, which is committed exactly once. */
export interface Delivery {
  profileIds: string[];
  /** Null when it is consumed silently. */
  content: NotificationContent | null;
  /** Records it as handled. It changes one slice only, so that one write stores it. */
  commitAction: UnknownAction;
  /** Makes it pending again. */
  rollbackAction: UnknownAction;
}

/** The actions of a delivery that is recorded in the logs of `profiles`. */
export function createLogActions(
  profiles: readonly { id: string }[],
  handledFields: ProfileLog,
  pendingFields: ProfileLog,
): Omit<Delivery, 'content'> {
  const profileIds = profiles.map(({ id }) => id);
  return {
    profileIds,
    commitAction: profileLogsUpdated({ profileIds, fields: handledFields }),
    rollbackAction: profileLogsUpdated({ profileIds, fields: pendingFields }),
  };
}
