import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showSnackbar } from './useSnackbarStore';

/** Hands a phone, mail or maps URL to the system, and tells the user when no app takes it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  return url => Linking.openURL(url).catch(() => showSnackbar({ text: t('cannotOpenLink') }));
}
