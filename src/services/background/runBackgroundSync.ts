import { openServices } from '../createServices';
import type { HeadlessDevice } from '../serviceContext';

/** Syncs every profile without React. It rejects, writing nothing, when stored state is unreadable. */
export async function runBackgroundSync(device: HeadlessDevice): Promise<void> {
  const { refresh, persistence, computerLinks } = await openServices(device);
  await refresh.refreshAllProfiles();
  await persistence.saveAll();
  // The system can suspend the process as soon as the task ends.
  await computerLinks.waitForRelays();
}
