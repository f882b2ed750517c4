import { listPassportWarnings } from '@stopfolio/core/documents/documentExpiry';
import type { TravelDocument, Trip } from '@stopfolio/core/records/recordTypes';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

export interface DocumentNoticesProps {
  trip: Trip | undefined;
  documents: TravelDocument[];
  today: string;
}

export function DocumentNotices({ trip, documents, today }: DocumentNoticesProps): ReactNode {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatters();
  const { permission, grantAction } = useNotificationPermission();
  const warnings = trip ? listPassportWarnings(trip, documents, today) : [];
  const offersReminders =
    permission === 'undetermined' && documents.some(({ data }) => (data.expiresOn ?? '') > today);
  if (warnings.length === 0 && !offersReminders) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.notices}>
      {warnings.map(({ passport, expiresOn, reason }) => (
        <Notice
          key={passport.id}
          tone="warning"
          message={t(`passportWarning.${reason}`, {
            title: passport.data.title,
            date: formatDate(expiresOn),
          })}
        />
      ))}
      {offersReminders && (
        <Notice
          tone="raised"
          icon={Bell}
          message={t('notifications.description.undetermined')}
          action={grantAction}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: spacing.sm } });
