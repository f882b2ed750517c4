// PENDING(budget)
import type { ProFeature } from '@stopfolio/core/pro/proAccess';

export interface ProAccess {
  hasAccess: boolean;
  /** Runs `action`, or opens the Paywall at this feature. */
  runWithAccess: (action: () => void) => void;
}

export function useProAccess(_feature: ProFeature): ProAccess {
  return { hasAccess: true, runWithAccess: action => action() };
}
