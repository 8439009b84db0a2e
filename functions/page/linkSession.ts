import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';

import { CODE_LIFETIME_MS, TEMPORARY_LINK_LIFETIME_MS } from '../src/lifetimes';
import type { BrowserIdentity } from './browserIdentity';
import type { LinkState, SessionListener } from './pageState';
import { subscribeToRelayedItems } from './relayedItems';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/**
 * Takes one page load from a code to the end of its link; a new code needs a reload. Deadlines
 * count from when this page saw them start, since the computer's clock may be wrong.
 */
export function startLinkSession(identity: BrowserIdentity, listener: SessionListener) {
  const { firestore, linkId, keyPair, isRestored } = identity;
  let state: LinkState = { status: 'connecting' };
  let hasServerSnapshot = false;
  let unsubscribeFromItems: (() => void) | undefined;

  function setState(nextState: LinkState): void {
    state = nextState;
    listener.onStateChange(state);
  }

  function stopSession(status: 'unlinked' | 'codeExpired' | 'failed'): void {
    unsubscribeFromLink();
    unsubscribeFromItems?.();
    clearInterval(expiryTimer);
    listener.onNotificationsChange([]);
    listener.onConnectionChange(true);
    setState({ status });
  }

  /** Discarding the key ends the link even when the server cannot be told. */
  function endSession(status: 'unlinked' | 'codeExpired'): void {
    stopSession(status);
    void Promise.allSettled([identity.sendUnlink(), identity.setStored(false)]);
  }

  const handleError = () => stopSession('failed');

  async function showCode(): Promise<void> {
    const expiresAt = Date.now() + CODE_LIFETIME_MS;
    const code = await identity.fetchLinkCode();
    if (state.status === 'connecting') setState({ status: 'waiting', code, expiresAt });
  }

  function showLink(isOwnComputer: boolean): void {
    if (state.status === 'linked' && isOwnComputer === (state.expiresAt === null)) return;
    const expiresAt = isOwnComputer ? null : Date.now() + TEMPORARY_LINK_LIFETIME_MS;
    setState({ status: 'linked', expiresAt });
    // A browser that blocks site data still gets notifications until the tab closes.
    identity.setStored(isOwnComputer).catch(reportError);
    unsubscribeFromItems ??= subscribeToRelayedItems({
      firestore,
      linkId,
      keyPair,
      hasBacklog: isRestored,
      onChange: listener.onNotificationsChange,
      // The rules refuse this query only once the link has ended.
      onError: ({ code }) =>
        code === 'permission-denied' ? endSession('unlinked') : handleError(),
    });
  }

  function handleLinkSnapshot(link: DocumentSnapshot): void {
    listener.onConnectionChange(!link.metadata.fromCache);
    if (link.metadata.fromCache) return;
    const isFirstSnapshot = !hasServerSnapshot;
    hasServerSnapshot = true;
    const isOwnComputer = link.get('expiresAt') === null;

    // The phone unlinked this computer, or made its link temporary, while the page was closed.
    if (isFirstSnapshot && isRestored && !isOwnComputer) endSession('unlinked');
    else if (link.exists()) showLink(isOwnComputer);
    else if (state.status === 'linked') endSession('unlinked');
    else if (isFirstSnapshot) showCode().catch(handleError);
  }

  const getExpiryTime = () => ('expiresAt' in state ? state.expiresAt : null);

  const unsubscribeFromLink = onSnapshot(
    doc(firestore, 'links', linkId),
    { includeMetadataChanges: true },
    handleLinkSnapshot,
    handleError,
  );

  // A single timeout would not count the time that the computer sleeps.
  const expiryTimer = setInterval(() => {
    if (Date.now() < (getExpiryTime() ?? Infinity)) return;
    endSession(state.status === 'waiting' ? 'codeExpired' : 'unlinked');
  }, EXPIRY_CHECK_INTERVAL_MS);

  window.addEventListener('pagehide', () => {
    if (getExpiryTime() !== null) endSession('unlinked');
  });

  return { unlink: () => endSession('unlinked') };
}
