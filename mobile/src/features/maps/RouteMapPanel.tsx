import { getRouteSnapshotKey, saveSnapshot, showsRoute } from '@stopfolio/core/maps/mapSnapshots';
import { fitRouteViewport } from '@stopfolio/core/maps/routeDrawing';
import type { RoutePoint } from '@stopfolio/core/maps/routePoints';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapRenderer } from '../../adapters/MapRenderer';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useAgeFormatter } from '../../hooks/useFormatters';
import { useServices } from '../../services/useServices';
import { useProAccess } from '../pro/useProAccess';
import { FittedRouteMap } from './FittedRouteMap';
import { getSnapshotSize } from './getSnapshotSize';
import { MapFrame } from './MapFrame';
import { MAP_ASPECT_RATIOS } from './mapTokens';
import { RouteMapModal } from './RouteMapModal';
import { SnapshotImage } from './SnapshotImage';
import { SystemMapQuestion } from './SystemMapQuestion';
import { useStreetMap } from './useMapRenderer';
import type { DisplayedSnapshot } from './useSnapshot';

export interface RouteMapPanelProps {
  trip: Trip;
  route: RoutePoint[];
  snapshot: DisplayedSnapshot | null;
}

export function RouteMapPanel({ trip, route, snapshot }: RouteMapPanelProps): ReactNode {
  const { t } = useTranslation('maps');
  const formatAge = useAgeFormatter();
  const { store, apiClient, adapters } = useServices();
  const { hasAccess, runWithAccess } = useProAccess('routeMap');
  const streetMap = useStreetMap();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandMap = (): void => runWithAccess(() => setIsExpanded(true));
  const saving = useMutation({
    mutationFn: (renderer: MapRenderer) =>
      saveSnapshot(
        {
          store,
          snapshotFiles: adapters.snapshotFiles,
          captureSnapshot: request => renderer.captureSnapshot(request, apiClient),
        },
        getRouteSnapshotKey(trip.id),
        { viewport: fitRouteViewport(route, getSnapshotSize(MAP_ASPECT_RATIOS.route)), route },
      ),
  });

  const isSnapshotCurrent = snapshot !== null && showsRoute(snapshot, route);
  // A map saved with Pro stays readable after Pro has lapsed.
  const showsSnapshot = !hasAccess || (snapshot !== null && !streetMap);
  const savedText =
    snapshot &&
    t(isSnapshotCurrent ? 'route.saved' : 'route.outdated', { age: formatAge(snapshot.savedAtMs) });
  return (
    <Panel>
      <MapFrame
        aspectRatio={MAP_ASPECT_RATIOS.route}
        imageLabel={t('route.label', { stops: route.map(point => point.name).join(', ') })}>
        {size =>
          snapshot && showsSnapshot ? (
            <SnapshotImage snapshot={snapshot} />
          ) : (
            <FittedRouteMap route={route} size={size} />
          )
        }
      </MapFrame>
      <Row>
        <Column fills>
          {streetMap === null && (
            <AppText variant="help">{showsSnapshot ? savedText : t('route.outline')}</AppText>
          )}
          {streetMap && (
            <PillButton
              variant="tinted"
              icon={Download}
              label={t('route.save')}
              isBusy={saving.isPending}
              onPress={() => runWithAccess(() => saving.mutate(streetMap.renderer))}
            />
          )}
        </Column>
        <IconButton icon={Maximize} tone="accent" label={t('route.expand')} onPress={expandMap} />
      </Row>
      {streetMap !== null && savedText && (
        <AppText variant="help" aria-live="polite">
          {savedText}
        </AppText>
      )}
      {saving.isError && <Notice tone="danger" message={t('route.saveFailed')} />}
      <SystemMapQuestion />
      {isExpanded && (
        <RouteMapModal
          tripName={trip.data.name}
          route={route}
          savedMap={
            snapshot && savedText && showsSnapshot ? { snapshot, caption: savedText } : null
          }
          onClose={() => setIsExpanded(false)}
        />
      )}
    </Panel>
  );
}
