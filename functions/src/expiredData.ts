import {
  allEvents,
  allRelayedItems,
  deleteMatches,
  linkAttempts,
  linkCodes,
  links,
} from './database';
import { PAST_EVENT_LIFETIME_MS, RELAYED_ITEM_LIFETIME_MS } from './lifetimes';
import { deleteLinks } from './links';

/** At the hour of the clean-up, the date in UTC is also the date in Warsaw. */
const toDateString = (time: Date) => time.toISOString().slice(0, 10);

/** Returns the number of deleted documents of each kind. */
export async function deleteExpiredData(now: Date) {
  const expiredDate = toDateString(new Date(now.getTime() - PAST_EVENT_LIFETIME_MS));
  const yearAhead = new Date(now);
  yearAhead.setUTCFullYear(now.getUTCFullYear() + 1);
  const expiredItemTime = new Date(now.getTime() - RELAYED_ITEM_LIFETIME_MS);

  return {
    pastEventCount: await deleteMatches(allEvents.where('date', '<=', expiredDate)),
    futureEventCount: await deleteMatches(allEvents.where('date', '>', toDateString(yearAhead))),
    codeCount: await deleteMatches(linkCodes.where('expiresAt', '<=', now)),
    attemptCount: await deleteMatches(linkAttempts.where('expiresAt', '<=', now)),
    // A range filter on a timestamp never matches null, so own computers stay linked.
    linkCount: await deleteLinks(links.where('expiresAt', '<=', now)),
    itemCount: await deleteMatches(allRelayedItems.where('createdAt', '<=', expiredItemTime)),
  };
}
