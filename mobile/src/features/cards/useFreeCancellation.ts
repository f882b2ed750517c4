import { findFreeCancellation, type FreeCancellation } from '@stopfolio/core/cards/cancellation';
import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { useServices } from '../../services/useServices';

export function useFreeCancellation(card: CardData): FreeCancellation | null {
  const { clock } = useServices().adapters;
  return findFreeCancellation(card, useCurrentTimeMs(), clock.getTimeZone());
}
