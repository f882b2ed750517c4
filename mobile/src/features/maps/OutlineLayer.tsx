import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createLazyComponent } from '../../components/LazyComponent';
import type { OutlinePathsProps } from './OutlinePaths';

const OutlinePaths = createLazyComponent(async () => (await import('./OutlinePaths')).OutlinePaths);

/** Draws nothing if the connection is lost before a browser has stored the outline data. */
export function OutlineLayer(props: OutlinePathsProps): ReactNode {
  return (
    <ErrorBoundary fallback={null}>
      <OutlinePaths {...props} />
    </ErrorBoundary>
  );
}
