import type { NotificationPermission } from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';

export interface NotificationPermissionState {
  /** Undefined while loading. */
  permission: NotificationPermission | undefined;
  /** Changes with each reading, and so on each return to the foreground. */
  checkedAtMs: number;
  requestPermission: () => Promise<void>;
  /** The button that leads to the permission, where there is one. */
  grantAction: { label: string; onPress: () => void } | undefined;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { t } = useTranslation('documents');
  const { notificationScheduler, openSystemSettings } = useServices().adapters;
  const {
    data: permission,
    dataUpdatedAt: checkedAtMs,
    refetch,
  } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationScheduler.getPermission(),
    staleTime: Infinity,
  });
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && refetch(),
    );
    return () => subscription.remove();
  }, [refetch]);

  const requestPermission = useAction(async () => {
    await notificationScheduler.requestPermission();
    await refetch();
  });
  const grantActions = {
    granted: undefined,
    undetermined: { label: t('notifications.turnOn'), onPress: requestPermission },
    denied: openSystemSettings
      ? { label: t('notifications.openSettings'), onPress: openSystemSettings }
      : undefined,
  };
  return {
    permission,
    checkedAtMs,
    requestPermission,
    grantAction: permission && grantActions[permission],
  };
}
