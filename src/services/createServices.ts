import { createJournalAdapters } from '../journals/registry';
import { openStore } from '../store/openStore';
import { createAccountService } from './accounts/accountService';
import { createCredentialVault } from './accounts/credentialVault';
import { createSessionPool } from './accounts/sessionPool';
import { createAttachmentService } from './attachments/attachmentService';
import { createEventService } from './events/eventService';
import { createMessageService } from './messages/messageService';
import { createComputerLinkService } from './notifications/computerLinkService';
import { createNotificationService } from './notifications/notificationService';
import { createQueryClient } from './queryClient';
import type { HeadlessDevice, ServiceContext } from './serviceContext';
import { createSharingService } from './sharing/sharingService';
import { createJournalSyncService } from './sync/journalSyncService';
import { createRefreshService } from './sync/refreshService';

export type Services = Awaited<ReturnType<typeof createServices>>;

async function createServices(device: HeadlessDevice) {
  const { store, persistence } = await openStore(device.keyValueStorage);
  const vault = createCredentialVault(device.secureStorage);
  const adapters = createJournalAdapters(device.sendRequest, device.cryptography);
  const sessions = createSessionPool({ adapters, vault, store, persistence });
  const queryClient = createQueryClient();
  const context: ServiceContext = { device, store, persistence, sessions, queryClient };

  const journalSync = createJournalSyncService(context);
  const computerLinks = createComputerLinkService(context);
  const notifications = createNotificationService(context, computerLinks);
  const sharing = createSharingService(context, notifications);
  const refresh = createRefreshService(context, { journalSync, sharing, notifications });

  return {
    ...context,
    journalSync,
    computerLinks,
    notifications,
    sharing,
    refresh,
    accounts: createAccountService(context, { vault, refresh, sharing, computerLinks }),
    events: createEventService(context, sharing),
    messages: createMessageService(context, journalSync),
    attachments: createAttachmentService(context),
  };
}

const servicesByDevice = new WeakMap<HeadlessDevice, Promise<Services>>();

/**
 * The app, the background task and the widget can run in one JavaScript runtime. They share one
 * store, because two would overwrite each other's writes. After a rejection, a call tries again.
 */
export function openServices(device: HeadlessDevice): Promise<Services> {
  const services = servicesByDevice.get(device) ?? createServices(device);
  servicesByDevice.set(device, services);
  services.catch(() => servicesByDevice.delete(device));
  return services;
}
