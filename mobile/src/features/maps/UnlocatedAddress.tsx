import {
  findGeocodeFailure,
  GEOCODE_FAILURE_KEY_PREFIX,
  listGeocodeFailures,
} from '@stopfolio/core/maps/cardLocations';
import type { Card } from '@stopfolio/core/records/recordTypes';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useLookupBlocker } from './useLookupBlocker';

export function UnlocatedAddress({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('maps');
  const navigation = useAppNavigation();
  const blocker = useLookupBlocker('placeSearch');
  const failures = useStoreQuery({
    key: ['geocodeFailures'],
    localKeyPrefixes: [GEOCODE_FAILURE_KEY_PREFIX],
    read: listGeocodeFailures,
  });
  if (!failures) {
    return null;
  }
  const isRemoved = card.data.isPinChosen;
  const reason = !isRemoved && (findGeocodeFailure(failures, card)?.reason ?? blocker);
  return (
    <ListRow
      {...(reason
        ? {
            icon: MapPinOff,
            tone: 'warning',
            title: t('card.notFound'),
            description: t(`card.reasons.${reason}`),
          }
        : { icon: MapPin, tone: 'neutral', title: t(isRemoved ? 'card.noPin' : 'card.locating') })}
      onPress={() => navigation.navigate('PinEditor', { cardId: card.id })}
    />
  );
}
