import { useMemo } from 'react';
import { createErrorMessages, type ErrorMessages } from '../i18n/createErrorMessages';
import type { TranslationNamespace } from '../i18n/i18n';

export function useErrorMessages(namespace?: TranslationNamespace): ErrorMessages {
  return useMemo(() => createErrorMessages(namespace), [namespace]);
}
