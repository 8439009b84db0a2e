import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesContext';

/** `permission` is undefined until the system has answered. */
export function useNotificationPermission() {
  const { device, notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => device.notifications.getPermission(),
  });
  const { mutate } = useMutation({
    mutationFn: notifications.requestPermission,
    onSettled: () => refetch(),
  });

  useEffect(() => {
    // The user can change the permission in the system settings at any time.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return { permission, requestPermission: () => mutate() };
}
