import type { NotificationPermission } from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { subscribeToActivation } from '../../services/appState';
import { createNotificationPermissionQuery } from '../../services/sharedQueries';
import { useServices } from '../../services/useServices';

export interface NotificationPermissionState {
  /** Undefined while loading. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
  /** The button that leads to the permission, where there is one. */
  grantAction: { label: string; onPress: () => void } | undefined;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { t } = useTranslation('documents');
  const services = useServices();
  const { notificationScheduler, openSystemSettings } = services.adapters;
  const { data: permission, refetch } = useQuery(createNotificationPermissionQuery(services));
  useEffect(() => subscribeToActivation(refetch), [refetch]);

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
    requestPermission,
    grantAction: permission && grantActions[permission],
  };
}
