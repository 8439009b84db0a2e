import { format } from 'date-fns/format';
import { noop } from 'es-toolkit';
import PQueue from 'p-queue';

import { formatDeepLink } from '../../domain/deepLink';
import { isWithinNightSilence } from '../../domain/nightSilence';
import type { RelayedNotification } from '../../platform/cloud/cloudBackend';
import type { NotificationPermission } from '../../platform/notifications/notificationGateway';
import { selectProfile } from '../../store/accounts/accountSelectors';
import { resolveLanguage } from '../../translations/i18n';
import { getLocalizer, type Localizer } from '../../translations/localizer';
import type { ServiceContext } from '../serviceContext';
import { getSyncQueryKey } from '../sync/journalSyncService';
import { findReloginDeliveries, findStaleSyncDeliveries } from './accountDeliveries';
import { findChangeDeliveries } from './changeDeliveries';
import type { ComputerLinkService } from './computerLinkService';
import type { Delivery, NotificationContent } from './delivery';
import { findLuckyNumberDeliveries } from './luckyNumberDeliveries';

export type NotificationService = ReturnType<typeof createNotificationService>;

export function createNotificationService(
  { device, store, persistence, queryClient }: ServiceContext,
  computerLinks: ComputerLinkService,
) {
  const gateway = device.notifications;
  const deliveryLock = new PQueue({ concurrency: 1 });

  function getCurrentLocalizer(): Localizer {
    const { language } = store.getState().settings;
    return getLocalizer(resolveLanguage(language, device.environment.getLanguageCodes()));
  }

  function registerDevice(): Promise<void> {
    const { t } = getCurrentLocalizer();
    return gateway.registerDevice({
      audible: t('notifications.channels.audible'),
      silent: t('notifications.channels.silent'),
    });
  }

  /** The window is in the phone's time zone, not the school's. */
  function isNightSilenceActive(): boolean {
    const { nightSilence, silenceFrom, silenceTo } = store.getState().settings;
    const localTime = format(Date.now(), 'HH:mm');
    return nightSilence && isWithinNightSilence(localTime, silenceFrom, silenceTo);
  }

  function isSyncing(profileId: string): boolean {
    return queryClient.isFetching({ queryKey: getSyncQueryKey(profileId, 'full') }) > 0;
  }

  function findDeliveries(): Delivery[] {
    const state = store.getState();
    const localizer = getCurrentLocalizer();
    return [
      ...findChangeDeliveries(state, localizer),
      ...findLuckyNumberDeliveries(state, localizer),
      ...findReloginDeliveries(state, localizer),
      ...findStaleSyncDeliveries(state, localizer, isSyncing),
    ];
  }

  function scheduleContent(content: NotificationContent, isSilent: boolean): Promise<void> {
    const { type, title, body, identifier, link } = content;
    const deepLinkUrl = formatDeepLink(link);
    return gateway.schedule(type, title, body, isSilent, { identifier, deepLinkUrl });
  }

  /**
   * The record of a notification is stored just before it is shown, so a process that ends at any
   * write neither repeats nor skips it. Returns false when it is left for the next run.
   */
  async function runDelivery(delivery: Delivery, showNotification: () => unknown) {
    const hasProfiles = () =>
      delivery.profileIds.every((id) => selectProfile(store.getState(), id));
    if (delivery.content && !hasProfiles()) return false;
    store.dispatch(delivery.commitAction);
    try {
      await persistence.saveUserData();
      await showNotification();
      return true;
    } catch {
      if (hasProfiles()) store.dispatch(delivery.rollbackAction);
      await persistence.saveUserData().catch(noop);
      return false;
    }
  }

  /** Returns the notifications that were delivered. */
  async function runPendingDeliveries(): Promise<RelayedNotification[]> {
    // Found before the save, which excludes what a concurrent sync detects during it.
    const deliveries = findDeliveries();
    if (deliveries.length === 0 || !(await persistence.saveAll())) return [];
    await registerDevice();
    // Without the permission, notifications still go to the linked computers.
    const isPermitted = (await gateway.getPermission()) === 'granted';
    const isSilent = isNightSilenceActive();

    const deliveredNotifications: RelayedNotification[] = [];
    for (const delivery of deliveries) {
      const { content } = delivery;
      const isDelivered = await runDelivery(
        delivery,
        () => content && isPermitted && scheduleContent(content, isSilent),
      );
      if (isDelivered && content) {
        deliveredNotifications.push({ title: content.title, body: content.body, isSilent });
      }
    }
    return deliveredNotifications;
  }

  return {
    /** Notifies every stored change that has not been notified yet. It never rejects. */
    deliverPending: (): Promise<void> =>
      deliveryLock.add(() => runPendingDeliveries().then(computerLinks.startRelay)).catch(noop),

    async requestPermission(): Promise<NotificationPermission> {
      // Android 13 shows no permission dialog before a channel exists.
      await registerDevice();
      return gateway.requestPermission();
    },
  };
}
