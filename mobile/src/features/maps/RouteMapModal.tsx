import type { RoutePoint } from '@stopfolio/core/maps/routePoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FullScreenModal } from '../../components/FullScreenModal';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/tokens';
import { FittedRouteMap } from './FittedRouteMap';
import { MapFrame } from './MapFrame';
import { SnapshotImage } from './SnapshotImage';
import type { DisplayedSnapshot } from './useSnapshot';

export interface RouteMapModalProps {
  tripName: string;
  route: RoutePoint[];
  /** Shown in place of the live map. */
  savedMap: { snapshot: DisplayedSnapshot; caption: string } | null;
  onClose: () => void;
}

export function RouteMapModal({
  tripName,
  route,
  savedMap,
  onClose,
}: RouteMapModalProps): ReactNode {
  const { t } = useTranslation('maps');
  const insets = useSafeAreaInsets();
  return (
    <FullScreenModal label={t('route.title')} onClose={onClose}>
      <Screen title={t('route.title')} subtitle={tripName} width="full" onClose={onClose}>
        <Column fills style={[styles.content, { marginBottom: insets.bottom }]}>
          <MapFrame>
            {size =>
              savedMap ? (
                <SnapshotImage snapshot={savedMap.snapshot} resizeMode="contain" />
              ) : (
                <FittedRouteMap route={route} size={size} isInteractive />
              )
            }
          </MapFrame>
          {savedMap && <AppText variant="help">{savedMap.caption}</AppText>}
        </Column>
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.screen, paddingTop: spacing.xs } });
