import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import type { NotificationPermission } from '../services/platform/notificationServices';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt if it is still allowed, and resolves to the result. */
  requestPermission(): Promise<NotificationPermission>;
}

export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });
  // The user changes it in the system's settings, and then returns to the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);
  const requestPermission = useCallback(async () => {
    const result = await notifications.requestPermission();
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }, [notifications, queryClient]);
  return { permission, requestPermission };
}
