import { millisecondsInMinute } from 'date-fns/constants';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startWidgetUpdates } from '../services/background/widgetUpdates';
import type { Services } from '../services/createServices';
import { selectProfiles } from '../store/accounts/accountSelectors';
import { useAppSelector } from '../store/hooks';
import { connectivityChanged } from '../store/status/statusSlice';

async function runLaunchTasks({ store, persistence, refresh }: Services): Promise<void> {
  const profileIds = selectProfiles(store.getState()).map(({ id }) => id);
  await Promise.allSettled([
    refresh.refreshAllProfiles(),
    ...profileIds.map(persistence.loadJournal),
    // Completes a profile removal that the end of the process interrupted.
    persistence.deleteObsoleteJournals(),
  ]);
}

/** The work that starts after the first render and lasts while the app is open. */
export function useForegroundTasks(services: Services): void {
  const { device, store, persistence, refresh, sharing, computerLinks } = services;
  const backgroundIntervalMinutes = useAppSelector(({ settings, accounts }) =>
    settings.syncMinutes === 'manual' || accounts.profiles.length === 0
      ? null
      : settings.syncMinutes,
  );

  useEffect(() => void runLaunchTasks(services), [services]);

  useEffect(() => sharing.startListening(), [sharing]);

  useEffect(() => computerLinks.startUnlinkRetries(), [computerLinks]);

  useEffect(() => startWidgetUpdates(services), [services]);

  useEffect(() => {
    // The system can deny background work; the foreground timer still runs.
    device.backgroundScheduler.setSyncInterval(backgroundIntervalMinutes).catch(noop);
  }, [device, backgroundIntervalMinutes]);

  useEffect(() => {
    const timer = setInterval(() => void refresh.refreshDueProfiles(), millisecondsInMinute);
    const subscription = AppState.addEventListener('change', (appState) => {
      void (appState === 'active' ? refresh.refreshDueProfiles() : persistence.saveAll());
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [refresh, persistence]);

  useEffect(
    () =>
      device.connectivity.subscribe((isOnline) => {
        const hasReconnected = isOnline && !store.getState().status.isOnline;
        store.dispatch(connectivityChanged(isOnline));
        if (hasReconnected) void refresh.refreshAfterReconnection();
      }),
    [device, store, refresh],
  );
}
