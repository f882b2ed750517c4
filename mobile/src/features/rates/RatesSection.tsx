import { isRefreshDue } from '@stopfolio/core/rates/rateCache';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useAgeFormatter } from '../../hooks/useFormatters';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { useRateCache, useRateDateText, useRateRefresh } from './useRates';

export function RatesSection(): ReactNode {
  const { t } = useTranslation('utilities');
  const { clock } = useServices().adapters;
  const formatAge = useAgeFormatter();
  const cache = useRateCache();
  const rateDateText = useRateDateText(cache?.table);
  const refresh = useRateRefresh();
  const refreshRates = useAction(async () => {
    if (cache && !isRefreshDue(cache, clock.getTimeMs())) {
      showSnackbar({ text: t('rates.alreadyFresh', { age: formatAge(cache.refreshedAtMs) }) });
    } else {
      await refresh.mutateAsync();
      showSnackbar({ text: t('rates.refreshed') });
    }
  }, 'utilities');
  return (
    <Section title={t('rates.title')}>
      <Panel isList>
        <ListRow
          icon={ArrowRightLeft}
          title={rateDateText}
          description={t('rates.schedule')}
          action={
            <IconButton
              icon={RefreshCw}
              tone="neutral"
              label={t('rates.refresh')}
              disabled={refresh.isPending}
              onPress={refreshRates}
            />
          }
        />
      </Panel>
    </Section>
  );
}
