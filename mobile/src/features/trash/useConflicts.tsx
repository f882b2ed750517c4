import { RECORD_TYPES } from '@stopfolio/core/records/recordTypes';
import { listConflicts, type ConflictDetails } from '@stopfolio/core/trash/conflicts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecordTitle } from '../records/RecordRow';
import { useAction } from '../../hooks/useAction';
import { dismissConflict, restoreConflict } from '@stopfolio/core/trash/resolveConflict';
import { useQuestion } from '../../components/Question';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { VersionComparison } from './VersionComparison';

interface Conflicts {
  conflicts: ConflictDetails[] | undefined;
  comparisonSheet: ReactNode;
  compareVersions: (details: ConflictDetails) => void;
}

export function useConflicts(recordId?: string, onRestored?: () => void): Conflicts {
  const { t } = useTranslation('trash');
  const { store } = useServices();
  const { questionSheet, askQuestion } = useQuestion();
  const conflicts = useStoreQuery({
    key: ['conflicts', recordId],
    recordTypes: RECORD_TYPES,
    read: () => listConflicts(store, recordId),
  });
  const compareVersions = useAction(async (details: ConflictDetails) => {
    const answer = await askQuestion({
      title: getRecordTitle(details.loser),
      message: t(details.winner ? 'conflicts.notice' : 'conflicts.deletedMessage'),
      details: <VersionComparison details={details} />,
      choices: [
        { value: 'keep', label: t('conflicts.keepCurrent') },
        { value: 'restore', label: t('conflicts.useOther'), variant: 'tinted' },
      ],
    });
    if (answer === 'keep') {
      await dismissConflict(store, details);
    } else if (answer === 'restore') {
      await restoreConflict(store, details);
      onRestored?.();
    }
  });
  return { conflicts, comparisonSheet: questionSheet, compareVersions };
}
