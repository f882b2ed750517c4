import { listDocumentWarnings } from '@stopfolio/core/documents/documentExpiry';
import { setDocumentReplaced } from '@stopfolio/core/documents/saveDocument';
import type { TravelDocument, Trip } from '@stopfolio/core/records/recordTypes';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';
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
  const { store } = useServices();
  const setReplaced = useAction(async (documentId: string, replaced: boolean) => {
    await setDocumentReplaced(store, documentId, replaced);
    if (replaced) {
      showUndoSnackbar(t('tripWarning.replaced'), () => setReplaced(documentId, false));
    }
  });
  const warnings = trip ? listDocumentWarnings(trip, documents, today) : [];
  const offersReminders =
    permission === 'undetermined' && documents.some(({ data }) => (data.expiresOn ?? '') > today);
  if (warnings.length === 0 && !offersReminders) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.notices}>
      {warnings.map(({ document, expiresOn, reason, hasSuccessor }) => (
        <Notice
          key={document.id}
          action={
            hasSuccessor
              ? {
                  label: t('tripWarning.markReplaced'),
                  onPress: () => setReplaced(document.id, true),
                }
              : undefined
          }
          tone="warning"
          message={t(`tripWarning.${reason}`, {
            title: document.data.title,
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
