import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import type { ComponentType, ReactNode } from 'react';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { useRecord } from '../../hooks/useStoreQuery';
import { useStops } from '../stops/useStops';

export interface UtilityProps {
  trip: Trip;
  /** In route order. */
  stops: Stop[];
}

/** Mounts `Utility` once the trip and its stops are loaded, so it can take its presets from them. */
export function createUtilityScreen(
  Utility: ComponentType<UtilityProps>,
): ComponentType<{ tripId: string }> {
  return function UtilityScreen({ tripId }): ReactNode {
    const trip = useRecord('trip', tripId);
    const stops = useStops(tripId);
    return trip && stops ? (
      <Utility trip={trip} stops={stops} />
    ) : (
      <RecordPlaceholder isMissing={trip === null} />
    );
  };
}
