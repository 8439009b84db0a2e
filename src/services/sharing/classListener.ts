import type { CloudBackend } from '../../platform/cloud/cloudBackend';
import type { AppStore } from '../../store/openStore';
import type { ClassSnapshot } from './classSnapshots';
import { recordCloudError, trackSignIn } from './signInStatus';

interface Subscription {
  classKey: string;
  hasFailed?: boolean;
  latestSnapshot?: ClassSnapshot;
  unsubscribe?: () => void;
}

/** Holds the subscription to one class at a time. */
export function createClassListener(
  store: AppStore,
  cloud: CloudBackend,
  onSnapshot: (snapshot: ClassSnapshot) => void,
) {
  let current: Subscription | null = null;

  function handleError(subscription: Subscription, error: unknown): void {
    subscription.hasFailed = true;
    recordCloudError(store, error);
  }

  async function subscribe(subscription: Subscription): Promise<void> {
    const ownUid = await trackSignIn(store, cloud.signIn());
    if (current !== subscription) return;
    subscription.unsubscribe = cloud.subscribeToClass(subscription.classKey, {
      onEvents(events) {
        subscription.latestSnapshot = { classKey: subscription.classKey, events, ownUid };
        onSnapshot(subscription.latestSnapshot);
      },
      onError: (error) => handleError(subscription, error),
    });
  }

  function replaceSubscription(classKey: string | null): void {
    current?.unsubscribe?.();
    const subscription: Subscription | null = classKey ? { classKey } : null;
    current = subscription;
    if (subscription) subscribe(subscription).catch((error) => handleError(subscription, error));
  }

  return {
    /** Null stops listening. */
    setClassKey(classKey: string | null): void {
      if (classKey !== (current?.classKey ?? null)) replaceSubscription(classKey);
    },
    restartIfFailed(): void {
      if (current?.hasFailed) replaceSubscription(current.classKey);
    },
    /** Undefined unless a working subscription to that class has delivered a snapshot. */
    getLiveSnapshot: (classKey: string) =>
      current?.classKey === classKey && !current.hasFailed ? current.latestSnapshot : undefined,
  };
}
