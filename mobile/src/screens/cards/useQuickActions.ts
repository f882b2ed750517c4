import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showSnackbar } from '../../components/UndoSnackbar';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';

export interface QuickActions {
  copyText: (text: string) => Promise<void>;
  /** Hands a phone, mail or maps URL to the system. */
  openUrl: (url: string) => Promise<void>;
}

export function useQuickActions(): QuickActions {
  const { t } = useTranslation(['cards', 'common']);
  const { clipboard } = useServices().adapters;
  return {
    copyText: useAction(async (text: string) => {
      await clipboard.writeText(text);
      showSnackbar({ text: t('common:copied') });
    }),
    openUrl: url =>
      Linking.openURL(url).catch(() => showSnackbar({ text: t('view.cannotOpenLink') })),
  };
}
