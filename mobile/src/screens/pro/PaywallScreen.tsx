// PENDING(budget)
import type { ProFeature } from '@stopfolio/core/pro/proAccess';
import type { ReactNode } from 'react';

export interface PaywallScreenProps {
  feature?: ProFeature;
}

export function PaywallScreen(_props: PaywallScreenProps): ReactNode {
  return null;
}
