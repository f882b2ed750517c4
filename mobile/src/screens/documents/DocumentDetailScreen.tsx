import { useFocusEffect } from '@react-navigation/native';
import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledValue } from '../../components/LabeledValue';
import { useFormatters } from '../../hooks/useFormatters';
import { subscribeToAppState } from '../../services/appState';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCopyText } from '../../hooks/useCopyText';
import { useDeleteWithUndo } from '../../features/trash/useDeleteWithUndo';
import { useRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { AttachmentItems } from '../../features/media/AttachmentItems';
import { ConflictNotice } from '../../features/trash/ConflictNotice';
import { ExpiryPanel } from '../../features/documents/ExpiryPanel';
import { MaskedNumber } from '../../features/documents/MaskedNumber';

export interface DocumentDetailScreenProps {
  documentId: string;
}

export function DocumentDetailScreen({ documentId }: DocumentDetailScreenProps): ReactNode {
  const { t } = useTranslation(['documents', 'common', 'fields']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const deleteWithUndo = useDeleteWithUndo();
  const document = useRecord('document', documentId);
  const trip = useRecord('trip', document?.data.tripId);
  if (!document) {
    return <RecordPlaceholder isMissing={document === null} />;
  }
  const { tripId, kind, title, pages, number, holder, nationality, birthDate } = document.data;
  const openEditor = (): void => navigation.navigate('DocumentEditor', { documentId });

  return (
    <Screen
      title={title}
      subtitle={joinCaptionParts(
        ...[t(`kinds.${kind}`), tripId ? trip?.data.name : t('editor.allTrips')].filter(
          part => part !== title,
        ),
      )}
      actions={<IconButton icon={Pencil} label={t('common:edit')} onPress={openEditor} />}>
      <ScrollContent>
        <ConflictNotice recordId={documentId} />
        <Panel>
          <AttachmentItems attachments={pages} />
          {pages.length === 0 && (
            <PillButton
              variant="tinted"
              icon={ScanLine}
              label={t('detail.noPages')}
              onPress={openEditor}
            />
          )}
          <LabeledValue label={t('fields:document.holder')} value={holder} />
          <LabeledValue
            label={t('fields:document.nationality')}
            value={findCountry(nationality)?.name ?? ''}
          />
          <LabeledValue
            label={t('fields:document.birthDate')}
            value={birthDate ? formatDate(birthDate) : ''}
          />
          {number ? <DocumentNumber number={number} /> : null}
        </Panel>
        <ExpiryPanel document={document} />
        <PillButton
          variant="danger"
          icon={Trash}
          label={t('detail.delete')}
          onPress={() => deleteWithUndo(document, navigation.goBack)}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Masks the number again when the user leaves the screen or the app. */
function DocumentNumber({ number }: { number: string }): ReactNode {
  const { t } = useTranslation('documents');
  const copyText = useCopyText();
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = subscribeToAppState(() => setIsRevealed(false));
      return () => {
        unsubscribe();
        setIsRevealed(false);
      };
    }, []),
  );
  return (
    <MaskedNumber
      revealedNumber={isRevealed ? number : null}
      action={
        <IconButton
          icon={Copy}
          tone="neutral"
          label={t('detail.copyNumber')}
          onPress={() => copyText(number)}
        />
      }
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
}
