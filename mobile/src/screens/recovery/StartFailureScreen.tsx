import { NewerDatabaseError } from '@stopfolio/core/storage/migrations';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockingMessage } from '../../components/BlockingMessage';

export interface StartFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartFailureScreen({ error, onRetry }: StartFailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const cause =
    error instanceof NewerDatabaseError
      ? 'newer'
      : /malformed|not a database|corrupt/i.test(String(error))
        ? 'damaged'
        : 'unavailable';
  return (
    <BlockingMessage
      icon={DatabaseZap}
      title={t(`startFailure.${cause}.title`)}
      message={t(`startFailure.${cause}.message`)}
      action={{ label: t('tryAgain'), onPress: onRetry }}
    />
  );
}
