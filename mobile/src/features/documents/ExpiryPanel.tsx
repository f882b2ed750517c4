import { getDocumentExpiry } from '@stopfolio/core/documents/documentExpiry';
import {
  getReminderTimeMs,
  REMINDER_TIME,
  REMINDERS_KEY,
  type DocumentReminder,
} from '@stopfolio/core/documents/planReminders';
import type { TravelDocument } from '@stopfolio/core/records/recordTypes';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/FieldFrame';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentTimeMs, useToday } from '../../hooks/useCurrentTime';
import { useLocalValue } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { ExpiryBadge } from './ExpiryBadge';

export interface ExpiryPanelProps {
  document: TravelDocument;
}

export function ExpiryPanel({ document }: ExpiryPanelProps): ReactNode {
  const { t } = useTranslation(['documents', 'fields']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const expiry = getDocumentExpiry(document, today);
  return (
    expiry && (
      <Panel>
        <FieldFrame label={t('fields:document.expiresOn')}>
          <Row wraps justify="space-between">
            <AppText variant="heading">{formatDate(expiry.expiresOn)}</AppText>
            {expiry.status !== 'valid' && <ExpiryBadge document={document} today={today} />}
          </Row>
        </FieldFrame>
        {expiry.status !== 'expired' && !document.data.replaced && (
          <ReminderNotice document={document} />
        )}
      </Panel>
    )
  );
}

function ReminderNotice({ document }: ExpiryPanelProps): ReactNode {
  const { t } = useTranslation('documents');
  const { formatDate, formatTime } = useFormatters();
  const { clock } = useServices().adapters;
  const timeMs = useCurrentTimeMs();
  const { permission, grantAction } = useNotificationPermission();
  const reminder = useLocalValue<DocumentReminder[]>(REMINDERS_KEY)?.find(
    ({ documentId }) => documentId === document.id,
  );
  if (permission && permission !== 'granted') {
    return (
      <Notice
        icon={BellOff}
        message={t(`notifications.description.${permission}`)}
        action={grantAction}
      />
    );
  }
  if (!reminder) {
    return null;
  }
  const isPending = getReminderTimeMs(reminder, clock.getTimeZone()) > timeMs;
  const values = { date: formatDate(reminder.remindOn), time: formatTime(REMINDER_TIME) };
  return (
    <Notice
      icon={Bell}
      message={t(isPending ? 'detail.reminderScheduled' : 'detail.reminderSent', values)}
    />
  );
}
