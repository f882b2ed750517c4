import type { Stop } from '@stopfolio/core/records/recordTypes';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { MapFrame } from './MapFrame';
import { MAP_ASPECT_RATIOS } from './mapTokens';
import { RouteCover } from './RouteCover';

export interface LockedRouteMapProps {
  stops: Stop[];
}

/** The preview of the route map that a user without Pro sees. */
export function LockedRouteMap({ stops }: LockedRouteMapProps): ReactNode {
  const { t } = useTranslation('maps');
  const navigation = useAppNavigation();
  return (
    <Panel onPress={() => navigation.navigate('Paywall', { feature: 'routeMap' })}>
      <MapFrame aspectRatio={MAP_ASPECT_RATIOS.locked}>
        {() => <RouteCover stops={stops} />}
      </MapFrame>
      <Column gap="xxs">
        <Row justify="space-between">
          <AppText variant="rowTitle">{t('route.title')}</AppText>
          <StatusBadge tone="accent" icon={Lock} label={t('route.pro')} />
        </Row>
        <AppText variant="help">{t('route.locked')}</AppText>
      </Column>
    </Panel>
  );
}
