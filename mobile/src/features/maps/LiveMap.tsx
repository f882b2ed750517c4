import { MAX_TILE_ZOOM } from '@stopfolio/core/maps/tileSource';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../adapters/MapRenderer';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme/tokens';
import { MapAttribution } from './MapAttribution';
import { OUTLINE_ZOOMS } from './mapTokens';
import { OutlineMapView } from './OutlineMapView';
import { useStreetMap } from './useMapRenderer';

const MIN_ZOOM = 2;

/** The street map where it is allowed and reachable, and the outline map otherwise. */
export function LiveMap(props: MapViewProps): ReactNode {
  const { camera, onCameraChange } = props;
  const { t } = useTranslation('maps');
  const [hasFailed, setHasFailed] = useState(false);
  const availableStreetMap = useStreetMap();
  if (hasFailed && !availableStreetMap) {
    // The street map gets another attempt when the connection returns.
    setHasFailed(false);
  }
  const streetMap = hasFailed ? null : availableStreetMap;
  const maxZoom = streetMap ? MAX_TILE_ZOOM : OUTLINE_ZOOMS.max;
  const zoom = Math.min(camera.zoom, maxZoom);
  const changeZoom = (step: number): void =>
    onCameraChange?.({ center: camera.center, zoom: Math.min(maxZoom, zoom + step) });

  return (
    <>
      {/* A fixed map keeps the outline beneath it, to show the route while the streets load. */}
      {(!streetMap || !onCameraChange) && (
        <OutlineMapView {...props} camera={{ center: camera.center, zoom }} />
      )}
      {streetMap && (
        <View style={[StyleSheet.absoluteFill, !onCameraChange && styles.fixed]}>
          <ErrorBoundary fallback={null} onError={() => setHasFailed(true)}>
            <streetMap.renderer.MapView {...props} onFailure={() => setHasFailed(true)} />
          </ErrorBoundary>
          <MapAttribution text={streetMap.attribution} />
        </View>
      )}
      {onCameraChange && (
        <Column gap="sm" style={styles.zoomButtons}>
          <IconButton
            icon={Plus}
            label={t('zoomIn')}
            disabled={zoom >= maxZoom}
            onPress={() => changeZoom(1)}
          />
          <IconButton
            icon={Minus}
            label={t('zoomOut')}
            disabled={zoom < MIN_ZOOM}
            onPress={() => changeZoom(-1)}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fixed: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md },
});
