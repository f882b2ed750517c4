import { NETWORK_LOG_KEY, type NetworkLogEntry } from '@stopfolio/core/api/NetworkLog';
import { getLocalDateTime } from '@stopfolio/core/foundation/time/calendarDates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalValue } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';

const COLLAPSED_ENTRY_COUNT = 5;

export function NetworkActivitySection(): ReactNode {
  const { t } = useTranslation('privacy');
  const { clock } = useServices().adapters;
  const { formatByteCount, formatDate, formatTime } = useFormatters();
  const entries = useLocalValue<NetworkLogEntry[]>(NETWORK_LOG_KEY);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ENTRY_COUNT);
  return (
    <Section
      title={t('activity.title')}
      note={t(Platform.OS === 'web' ? 'activity.browserNote' : 'activity.note')}>
      <Panel isList={Boolean(entries)}>
        {entries === null && <AppText color="textSecondary">{t('activity.empty')}</AppText>}
        {entries
          ?.slice(0, visibleCount)
          .map(({ purpose, timeMs, sentByteCount, receivedByteCount }) => {
            const localTime = getLocalDateTime(timeMs, clock.getTimeZone());
            return (
              <ListRow
                key={purpose + timeMs}
                title={t(`purposes.${purpose}.title`)}
                caption={`${formatDate(localTime, 'short')}, ${formatTime(localTime)}`}
                description={t('activity.size', {
                  sent: formatByteCount(sentByteCount),
                  received: formatByteCount(receivedByteCount),
                })}
              />
            );
          })}
        {entries && entries.length > visibleCount && (
          <PillButton
            variant="text"
            label={t('activity.showAll')}
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
      </Panel>
    </Section>
  );
}
