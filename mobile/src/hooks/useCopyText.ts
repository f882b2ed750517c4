import { useTranslation } from 'react-i18next';
import { showSnackbar } from './useSnackbarStore';
import { useServices } from '../services/useServices';
import { useAction } from './useAction';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices().adapters;
  return useAction(async (text: string) => {
    await clipboard.writeText(text);
    showSnackbar({ text: t('copied') });
  });
}
