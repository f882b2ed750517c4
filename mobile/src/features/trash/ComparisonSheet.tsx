import type { ConflictDetails, LostValue } from '@stopfolio/core/trash/conflicts';
import {
  dismissConflict,
  restoreConflict,
  type UndoResolution,
} from '@stopfolio/core/trash/resolveConflict';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ModalSheet } from '../../components/ModalSheet';
import { PillButton } from '../../components/PillButton';
import { useAction } from '../../hooks/useAction';
import { showSnackbar, showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';
import { getRecordTitle } from '../records/RecordRow';
import { VersionComparison } from './VersionComparison';

export interface ComparisonSheetProps {
  details: ConflictDetails;
  onClose: () => void;
}

export function ComparisonSheet({ details, onClose }: ComparisonSheetProps): ReactNode {
  const { t } = useTranslation('trash', { keyPrefix: 'conflicts' });
  const { store } = useServices();
  const { winner, loser, conflicts } = details;
  const isWaiting = conflicts.some(({ deleted }) => !deleted);
  const runUndo = useAction((undoResolution: UndoResolution) => undoResolution());
  const offerUndo = (text: string, undoResolution: UndoResolution | null): void =>
    undoResolution ? showUndoSnackbar(text, () => runUndo(undoResolution)) : showSnackbar({ text });
  const keepCurrent = useAction(async () => {
    onClose();
    offerUndo(t('kept'), await dismissConflict(store, details));
  });
  const restoreValues = useAction(async (values?: LostValue[]) =>
    offerUndo(t('restored'), await restoreConflict(store, details, values)),
  );
  return (
    <ModalSheet
      title={getRecordTitle(winner ?? loser)}
      onClose={onClose}
      footer={
        <>
          {isWaiting && <PillButton label={t('keepCurrent')} onPress={() => keepCurrent()} />}
          <PillButton
            variant="tinted"
            label={t('useOther')}
            onPress={() => {
              onClose();
              void restoreValues();
            }}
          />
        </>
      }>
      <AppText color="textSecondary">{t(winner ? 'message' : 'deletedMessage')}</AppText>
      <VersionComparison details={details} onRestore={value => restoreValues([value])} />
    </ModalSheet>
  );
}
