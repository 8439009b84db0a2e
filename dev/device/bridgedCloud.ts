import type { CloudBackend } from '../../src/platform/cloud/cloudBackend';
import { CloudError } from '../../src/platform/cloud/cloudError';
import { createListenerSet } from '../../test/fakes/listenerSet';

function createMethod<Result>(methodName: keyof CloudBackend) {
  return async (...parameters: unknown[]): Promise<Result> => {
    if (!navigator.onLine) throw new CloudError('unreachable', 'The browser is offline');

    const result = await callBridgedCloud(methodName, parameters);
    if ('errorKind' in result) throw new CloudError(result.errorKind, result.message);
    return result.value as Result;
  };
}

/** Forwards every call to the fake cloud in Node. A subscription refreshes after this page's writes. */
export function createBridgedCloud(browserPageUrl: string): CloudBackend {
  const writeListeners = createListenerSet<null>();

  function createWriteMethod(methodName: keyof CloudBackend) {
    return (...parameters: unknown[]) =>
      createMethod(methodName)(...parameters).then(() => writeListeners.emitValue(null));
  }

  const cloud: CloudBackend = {
    browserPageUrl,
    signIn: createMethod('signIn'),
    publishEvent: createWriteMethod('publishEvent'),
    deleteEvent: createWriteMethod('deleteEvent'),
    subscribeToClass(classKey, { onEvents, onError }) {
      const refreshEvents = () => void cloud.fetchClassEvents(classKey).then(onEvents, onError);
      refreshEvents();
      return writeListeners.subscribe(refreshEvents);
    },
    fetchClassEvents: createMethod('fetchClassEvents'),
    deleteMySharedData: createMethod('deleteMySharedData'),
    linkBrowser: createMethod('linkBrowser'),
    listBrowserLinks: createMethod('listBrowserLinks'),
    setOwnComputer: createMethod('setOwnComputer'),
    unlinkBrowser: createMethod('unlinkBrowser'),
    unlinkAllBrowsers: createMethod('unlinkAllBrowsers'),
    relayNotifications: createMethod('relayNotifications'),
  };
  return cloud;
}
