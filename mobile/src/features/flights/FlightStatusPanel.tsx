import {
  findFlightQuery,
  selectFlightLegs,
  type FlightFields,
} from '@stopfolio/core/flights/flightLegs';
import type { FlightQuery } from '@stopfolio/core/flights/flightStatus';
import {
  checkFlightStatus,
  getFlightStatusKey,
  type CachedFlightStatus,
} from '@stopfolio/core/flights/flightStatusCache';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useIsOffered } from '../../hooks/useCapabilities';
import { useAgeFormatter, useFormatters } from '../../hooks/useFormatters';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useLocalValue } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { useProAccess } from '../pro/useProAccess';
import { FlightLegStatus } from './FlightLegStatus';

export interface FlightStatusPanelProps {
  flight: FlightFields;
}

export function FlightStatusPanel({ flight }: FlightStatusPanelProps): ReactNode {
  const { t } = useTranslation('flights');
  const { store, apiClient } = useServices();
  const { describeError } = useErrorMessages('flights');
  const { hasAccess, runWithAccess } = useProAccess('flightStatus');
  const query = findFlightQuery(flight);
  const {
    mutate: checkStatus,
    error,
    isPending,
  } = useMutation({
    mutationFn: (flightQuery: FlightQuery) => checkFlightStatus(store, apiClient, flightQuery),
  });
  if (!useIsOffered('flightStatus')) {
    return null;
  }
  return (
    <Panel>
      <Row justify="space-between">
        <AppText variant="section">{t('title')}</AppText>
        {!hasAccess && <StatusBadge tone="accent" icon={Lock} label={t('pro')} />}
      </Row>
      {query ? (
        <CachedStatus flight={flight} query={query} />
      ) : (
        <AppText variant="help">{t('incomplete')}</AppText>
      )}
      {error && <Notice tone="warning" message={describeError(error)} />}
      <PillButton
        variant="tinted"
        icon={RefreshCw}
        label={t('check')}
        isBusy={isPending}
        disabled={hasAccess && !query}
        onPress={() => runWithAccess(() => query && checkStatus(query))}
      />
    </Panel>
  );
}

function CachedStatus({
  flight,
  query,
}: FlightStatusPanelProps & { query: FlightQuery }): ReactNode {
  const { t } = useTranslation('flights');
  const { formatDate } = useFormatters();
  const formatAge = useAgeFormatter();
  const status = useLocalValue<CachedFlightStatus>(getFlightStatusKey(query));
  if (!status) {
    return null;
  }
  const legs = selectFlightLegs(status.legs, flight);
  return (
    <Column aria-live="polite">
      {legs.map((leg, legIndex) => (
        <FlightLegStatus key={legIndex} leg={leg} />
      ))}
      {legs.length === 0 && (
        <Notice
          message={t(status.legs.length === 0 ? 'notFound' : 'otherRoute', {
            number: query.number,
            date: formatDate(query.date),
          })}
        />
      )}
      <AppText variant="help">
        {joinCaptionParts(t('checked', { age: formatAge(status.checkedAtMs) }), status.attribution)}
      </AppText>
    </Column>
  );
}
