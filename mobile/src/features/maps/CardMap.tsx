import { findCoordinates, type Coordinates } from '@stopfolio/core/foundation/coordinates';
import { getCardSnapshotKey, TILES_ABSENT_KEY } from '@stopfolio/core/maps/mapSnapshots';
import type { Card } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useLocalValue } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { CenterPin } from './CenterPin';
import { MapFrame } from './MapFrame';
import { MAP_ASPECT_RATIOS, OUTLINE_ZOOMS } from './mapTokens';
import { OutlineLayer } from './OutlineLayer';
import { SnapshotImage } from './SnapshotImage';
import { SystemMapQuestion } from './SystemMapQuestion';
import { UnlocatedAddress } from './UnlocatedAddress';
import { useMapRenderer } from './useMapRenderer';
import { useSnapshot } from './useSnapshot';

export interface CardMapProps {
  card: Card;
  /** Shows the saved street map alone, and nothing when there is none. */
  isReadOnly?: boolean;
}

export function CardMap({ card, isReadOnly }: CardMapProps): ReactNode {
  const position = findCoordinates(card.data);
  if (position) {
    return <LocatedCardMap card={card} position={position} isReadOnly={isReadOnly} />;
  }
  return card.data.address && !isReadOnly ? <UnlocatedAddress card={card} /> : null;
}

function LocatedCardMap({
  card,
  position,
  isReadOnly,
}: CardMapProps & { position: Coordinates }): ReactNode {
  const { t } = useTranslation('maps');
  const navigation = useAppNavigation();
  const snapshot = useSnapshot(getCardSnapshotKey(position));
  const areTilesAbsent = useLocalValue<boolean>(TILES_ABSENT_KEY);
  const missingState = useMapRenderer() ? (areTilesAbsent ? 'absent' : 'pending') : 'off';
  if (isReadOnly && !snapshot) {
    return null;
  }
  return (
    <Column gap="xs">
      <MapFrame
        aspectRatio={MAP_ASPECT_RATIOS.card}
        imageLabel={t(snapshot ? 'card.streetMapLabel' : 'card.outlineLabel', {
          title: card.data.title,
        })}>
        {size => (
          <>
            {snapshot && <SnapshotImage snapshot={snapshot} />}
            {snapshot === null && (
              <OutlineLayer viewport={{ center: position, zoom: OUTLINE_ZOOMS.card, ...size }} />
            )}
            <CenterPin />
          </>
        )}
      </MapFrame>
      {!isReadOnly && (
        <>
          <Row justify="space-between">
            <AppText variant="help">
              {snapshot !== undefined && t(`card.${snapshot ? 'saved' : missingState}`)}
            </AppText>
            <PillButton
              variant="text"
              label={t('card.movePin')}
              onPress={() => navigation.navigate('PinEditor', { cardId: card.id })}
            />
          </Row>
          <SystemMapQuestion />
        </>
      )}
    </Column>
  );
}
