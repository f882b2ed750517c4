import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type LazyComponent<Props> = ((props: Props) => ReactNode) & {
  preloadModule(): Promise<unknown>;
};

/**
 * Loads a component's code on first use. Unlike `React.lazy` it does not suspend, because React
 * holds a Suspense fallback for 300 ms even when the code is already on the device.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  let loadedComponent: ComponentType<Props> | undefined;

  async function preloadModule(): Promise<ComponentType<Props>> {
    loadedComponent ??= await loadComponent();
    return loadedComponent;
  }

  function DeferredComponent(props: Props): ReactNode {
    const [Component, setComponent] = useState(() => loadedComponent);
    useEffect(() => {
      preloadModule().then(
        component => setComponent(() => component),
        // An error thrown by a state updater reaches the error boundary.
        error =>
          setComponent(() => {
            throw error;
          }),
      );
    }, []);
    return Component ? <Component {...props} /> : null;
  }

  return Object.assign(DeferredComponent, { preloadModule });
}
