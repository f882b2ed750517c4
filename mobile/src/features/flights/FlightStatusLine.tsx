import type { LastFlightStatus } from '@stopfolio/core/flights/lastFlightStatus';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useAgeFormatter, useFormatters } from '../../hooks/useFormatters';
import { STATUS_TONES } from './FlightLegStatus';

export interface FlightStatusLineProps {
  status: LastFlightStatus;
  /** The gate that is shown beside the line. The reported one is named only if it differs. */
  shownGate: string;
}

export function FlightStatusLine({ status, shownGate }: FlightStatusLineProps): ReactNode {
  const { t } = useTranslation('flights');
  const { formatTime } = useFormatters();
  const formatAge = useAgeFormatter();
  const { scheduledAt, expectedAt, gate } = status.departure;
  return (
    <Row wraps>
      <StatusBadge
        tone={STATUS_TONES[status.status]}
        label={joinCaptionParts(
          t(`statuses.${status.status}`),
          expectedAt && expectedAt !== scheduledAt && formatTime(expectedAt),
          gate && gate !== shownGate && t('gate', { gate }),
        )}
      />
      <AppText variant="help">
        {joinCaptionParts(t('checked', { age: formatAge(status.checkedAtMs) }), status.attribution)}
      </AppText>
    </Row>
  );
}
