import { getLocalDateTime } from '@stopfolio/core/foundation/time/calendarDates';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/useServices';
import { useHasProAccess } from './useProAccess';

export function ProStatusRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation('pro');
  const { pro, adapters } = useServices();
  const { formatDate } = useFormatters();
  const hasAccess = useHasProAccess();
  const { subscribeToChanges, getEntitlement } = pro.entitlementStore;
  const expiresAt = useSyncExternalStore(subscribeToChanges, getEntitlement)?.expiresAt;
  if (!hasAccess) {
    const status = expiresAt ? 'lapsed' : 'free';
    return (
      <ListRow
        icon={Sparkles}
        title={t(`status.${status}`)}
        description={t(`status.${status}Description`)}
        onPress={onPress}
      />
    );
  }
  const expiry = expiresAt && getLocalDateTime(Date.parse(expiresAt), adapters.clock.getTimeZone());
  return (
    <ListRow
      icon={BadgeCheck}
      title={t('status.active')}
      caption={expiry && t('status.activeUntil', { date: formatDate(expiry) })}
      description={pro.billing.hasStore && t('status.manage')}
      onPress={onPress}
    />
  );
}
