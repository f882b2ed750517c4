import {
  acknowledgeReturnedTrip,
  listReturnedTrips,
  RETURNED_TRIP_KEY_PREFIX,
} from '@stopfolio/core/sync/returnedTrips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme/tokens';

/** Explains each trip that was deleted on one device and came back through another's edit. */
export function ReturnedTripNotices(): ReactNode {
  const { t } = useTranslation('trash', { keyPrefix: 'returnedTrip' });
  const { store } = useServices();
  const trips = useStoreQuery({
    key: ['returnedTrips'],
    recordTypes: ['trip'],
    localKeyPrefixes: [RETURNED_TRIP_KEY_PREFIX],
    read: listReturnedTrips,
  });
  const acknowledgeTrip = useAction((tripId: string) => acknowledgeReturnedTrip(store, tripId));
  return trips?.map(({ id, data: { name } }) => (
    <View key={id} style={styles.notice}>
      <Notice
        tone="accent"
        message={t('message', { name })}
        action={{ label: t('acknowledge'), onPress: () => acknowledgeTrip(id) }}
      />
    </View>
  ));
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
