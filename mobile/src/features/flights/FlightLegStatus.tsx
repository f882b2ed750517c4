import type { FlightEndpoint, FlightLeg } from '@stopfolio/core/flights/flightStatus';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { getDatePart } from '@stopfolio/core/foundation/time/localDateTimes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/palettes';

export const STATUS_TONES: Record<FlightLeg['status'], Tone> = {
  scheduled: 'accent',
  delayed: 'warning',
  boarding: 'filled',
  departed: 'accent',
  landed: 'accent',
  cancelled: 'danger',
  diverted: 'danger',
  unknown: 'neutral',
};

export function FlightLegStatus({ leg }: { leg: FlightLeg }): ReactNode {
  const { t } = useTranslation('flights');
  return (
    <Column>
      <Row>
        <StatusBadge tone={STATUS_TONES[leg.status]} label={t(`statuses.${leg.status}`)} />
      </Row>
      <Row align="flex-start">
        <EndpointStatus title={t('departure')} endpoint={leg.departure} />
        <EndpointStatus title={t('arrival')} endpoint={leg.arrival} baggageBelt={leg.baggageBelt} />
      </Row>
    </Column>
  );
}

interface EndpointStatusProps {
  title: string;
  endpoint: FlightEndpoint;
  baggageBelt?: string | null;
}

function EndpointStatus({ title, endpoint, baggageBelt }: EndpointStatusProps): ReactNode {
  const { t } = useTranslation('flights');
  const { formatDate, formatTime } = useFormatters();
  const { airport, scheduledAt, terminal, gate } = endpoint;
  const expectedAt = endpoint.expectedAt ?? scheduledAt;
  const details = [
    expectedAt &&
      scheduledAt &&
      getDatePart(expectedAt) !== getDatePart(scheduledAt) &&
      formatDate(expectedAt, 'weekday'),
    scheduledAt &&
      scheduledAt !== expectedAt &&
      t('scheduledAt', { time: formatTime(scheduledAt) }),
    terminal && t('terminal', { terminal }),
    gate && t('gate', { gate }),
    baggageBelt && t('baggageBelt', { baggageBelt }),
  ].filter(Boolean);
  return (
    <Column fills gap="xxs">
      <AppText variant="caption">{joinCaptionParts(title, airport)}</AppText>
      {expectedAt ? <AppText variant="heading">{formatTime(expectedAt)}</AppText> : null}
      <AppText color="textSecondary">{details.join('\n')}</AppText>
    </Column>
  );
}
