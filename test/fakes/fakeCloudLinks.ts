import type { BrowserLink, RelayedNotification } from '../../src/platform/cloud/cloudBackend';
import { CloudError } from '../../src/platform/cloud/cloudError';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const MAX_LINK_COUNT = 5;

export interface FakeBrowser {
  code: string;
  /** Everything that was relayed to this browser, oldest first. */
  notifications: RelayedNotification[];
  isLinked(): boolean;
  unlink(): void;
}

interface StoredLink {
  ownerUid: string;
  link: BrowserLink;
  browser: FakeBrowser;
}

/** The browser links of the fake cloud server. Codes and links do not expire. */
export function createFakeCloudLinks() {
  const waitingBrowsers = new Map<string, { browser: FakeBrowser; browserName: string }>();
  const failedAttemptCounts = new Map<string, number>();
  let storedLinks: StoredLink[] = [];
  let browserCount = 0;

  const getOwnedLinks = (uid: string) => storedLinks.filter(({ ownerUid }) => ownerUid === uid);

  function removeLinks(shouldRemove: (storedLink: StoredLink) => boolean): void {
    storedLinks = storedLinks.filter((storedLink) => !shouldRemove(storedLink));
  }

  return {
    /** Stands for a computer that opens the page. The first code is `KAJET001`. */
    openBrowser(browserName = 'Firefox, Windows'): FakeBrowser {
      browserCount += 1;
      const browser: FakeBrowser = {
        code: `KAJET${String(browserCount).padStart(3, '0')}`,
        notifications: [],
        isLinked: () => storedLinks.some((storedLink) => storedLink.browser === browser),
        unlink: () => removeLinks((storedLink) => storedLink.browser === browser),
      };
      waitingBrowsers.set(browser.code, { browser, browserName });
      return browser;
    },

    linkBrowser(uid: string, typedCode: string): BrowserLink {
      const failedAttemptCount = failedAttemptCounts.get(uid) ?? 0;
      if (failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
        throw new CloudError('tooManyAttempts', 'The user has no link attempts left');
      }
      if (getOwnedLinks(uid).length >= MAX_LINK_COUNT) {
        throw new CloudError('tooManyLinks', `The user already has ${MAX_LINK_COUNT} links`);
      }
      const code = typedCode.replace(/[\s-]/g, '').toUpperCase();
      const waitingBrowser = waitingBrowsers.get(code);
      if (!waitingBrowser) {
        failedAttemptCounts.set(uid, failedAttemptCount + 1);
        throw new CloudError('invalidCode', 'The code is unknown or already used');
      }
      waitingBrowsers.delete(code);
      const { browser, browserName } = waitingBrowser;
      const link = { id: `link-${code}`, browserName, linkedAt: Date.now(), isOwnComputer: false };
      storedLinks.push({ ownerUid: uid, link, browser });
      return link;
    },

    listLinks: (uid: string) => getOwnedLinks(uid).map(({ link }) => link),

    setOwnComputer(uid: string, linkId: string, isOwnComputer: boolean): void {
      const storedLink = getOwnedLinks(uid).find(({ link }) => link.id === linkId);
      if (!storedLink) throw new CloudError('linkNotFound', `The user has no link ${linkId}`);
      storedLink.link = { ...storedLink.link, isOwnComputer };
    },

    unlinkBrowser: (uid: string, linkId: string) =>
      removeLinks(({ ownerUid, link }) => ownerUid === uid && link.id === linkId),

    unlinkAllBrowsers: (uid: string) => removeLinks(({ ownerUid }) => ownerUid === uid),

    relayNotifications(uid: string, notifications: RelayedNotification[]): number {
      const ownedLinks = getOwnedLinks(uid);
      ownedLinks.forEach(({ browser }) => browser.notifications.push(...notifications));
      return ownedLinks.length;
    },
  };
}

export type FakeCloudLinks = ReturnType<typeof createFakeCloudLinks>;
