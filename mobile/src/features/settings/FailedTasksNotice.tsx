import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/useServices';

export function FailedTasksNotice(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { subscribeToFailures, getFailedTaskNames, restartFailedTasks } =
    useServices().taskSupervisor;
  const taskNames = useSyncExternalStore(subscribeToFailures, getFailedTaskNames);
  if (taskNames.length === 0) {
    return null;
  }
  const lines = [...taskNames.map(name => t(`failedTasks.${name}`)), t('failedTasksHelp')];
  return (
    <Notice
      tone="warning"
      message={lines.join('\n')}
      action={{ label: t('common:tryAgain'), onPress: restartFailedTasks }}
    />
  );
}
