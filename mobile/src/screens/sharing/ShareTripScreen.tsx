// PENDING(sharing)
import type { ReactNode } from 'react';

export interface ShareTripScreenProps {
  tripId: string;
}

export function ShareTripScreen(_props: ShareTripScreenProps): ReactNode {
  return null;
}
