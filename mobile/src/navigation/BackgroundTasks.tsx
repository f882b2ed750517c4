import { useLinkTo } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createLazyComponent } from '../components/LazyComponent';
import { useAppNavigation } from '../routes/useAppNavigation';
import { subscribeToActivation } from '../services/appState';
import { TASK_NAMES } from '../services/taskNames';
import { useServices } from '../services/useServices';

/** Views that accompany tasks. No task depends on their being mounted to keep running. */
const TASK_VIEWS = [
  createLazyComponent(async () => (await import('../features/account/SignInPrompt')).SignInPrompt),
  createLazyComponent(async () => (await import('../features/maps/MapCaptureHost')).MapCaptureHost),
];

/** Runs the background tasks while mounted. */
export function BackgroundTasks(): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const openPath = useLinkTo();

  useEffect(() => {
    const { taskSupervisor } = services;
    for (const name of TASK_NAMES) {
      // Loading is part of each start, so that a failed load is supervised too.
      taskSupervisor.startTask(name, async scope => {
        const [{ BACKGROUND_TASKS }, { createTaskHost }] = await Promise.all([
          import('../services/tasks/backgroundTasks'),
          import('./createTaskHost'),
        ]);
        scope.runAction(() =>
          BACKGROUND_TASKS[name](
            scope,
            services,
            createTaskHost(services.store, navigation, openPath),
          ),
        );
      });
    }
    return () => taskSupervisor.stopTasks();
  }, [services, navigation, openPath]);

  useEffect(() => subscribeToActivation(services.taskSupervisor.restartFailedTasks), [services]);

  return TASK_VIEWS.map((TaskView, index) => (
    <ErrorBoundary key={index} fallback={null}>
      <TaskView />
    </ErrorBoundary>
  ));
}
