import { CloudError, type CloudErrorKind } from '../../platform/cloud/cloudError';
import { cloudSignInSettled } from '../../store/agenda/sharingStatusSlice';
import type { AppStore } from '../../store/openStore';

export function isCloudError(error: unknown, kind: CloudErrorKind): boolean {
  return error instanceof CloudError && error.kind === kind;
}

export function recordCloudError(store: AppStore, error: unknown): void {
  if (isCloudError(error, 'signInRefused')) store.dispatch(cloudSignInSettled({ isRefused: true }));
}

/** Passes on the outcome of `request`, and records what it reveals about the sign-in. */
export async function trackSignIn<Result>(
  store: AppStore,
  request: Promise<Result>,
): Promise<Result> {
  try {
    const result = await request;
    store.dispatch(cloudSignInSettled({ isRefused: false }));
    return result;
  } catch (error) {
    recordCloudError(store, error);
    throw error;
  }
}
