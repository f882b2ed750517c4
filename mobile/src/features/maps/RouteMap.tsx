import { getRouteSnapshotKey } from '@stopfolio/core/maps/mapSnapshots';
import { listRoutePoints } from '@stopfolio/core/maps/routePoints';
import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useHasProAccess } from '../pro/useProAccess';
import { LockedRouteMap } from './LockedRouteMap';
import { RouteMapPanel } from './RouteMapPanel';
import { useSnapshot } from './useSnapshot';

export interface RouteMapProps {
  trip: Trip;
  stops: Stop[];
}

export function RouteMap({ trip, stops }: RouteMapProps): ReactNode {
  const { t } = useTranslation('maps');
  const hasAccess = useHasProAccess();
  const route = useMemo(() => listRoutePoints(stops), [stops]);
  const snapshot = useSnapshot(getRouteSnapshotKey(trip.id));
  if (snapshot === undefined) {
    return null;
  }
  if (!hasAccess && !snapshot) {
    return <LockedRouteMap stops={stops} />;
  }
  return route.length === 0 ? (
    <Notice message={t('route.noLocatedStops')} />
  ) : (
    <RouteMapPanel trip={trip} route={route} snapshot={snapshot} />
  );
}
