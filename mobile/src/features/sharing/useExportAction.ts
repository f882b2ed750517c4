import type { ShareOutcome } from '@stopfolio/core/foundation/adapters/FileSharer';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useProgressAction, type ProgressAction } from './useProgressAction';

/** Confirms a download or a copy. A share sheet is its own confirmation. */
export function useExportAction(
  runExport: (onProgress: (fraction: number) => void) => Promise<ShareOutcome | null>,
): ProgressAction {
  const { t } = useTranslation('sharing');
  return useProgressAction(async onProgress => {
    const outcome = await runExport(onProgress);
    if (outcome === 'downloaded' || outcome === 'copied') {
      showSnackbar({ text: t(`outcomes.${outcome}`) });
    }
  });
}
