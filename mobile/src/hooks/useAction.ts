import { showSnackbar } from './useSnackbarStore';
import type { TranslationNamespace } from '../i18n/i18n';
import { useErrorMessages } from './useErrorMessages';

/** Wraps an event handler so that its failure is shown to the user. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
  errorNamespace?: TranslationNamespace,
): (...args: Arguments) => Promise<void> {
  const { describeError } = useErrorMessages(errorNamespace);
  return async (...args) => {
    try {
      await action(...args);
    } catch (error) {
      showSnackbar({ text: describeError(error) });
    }
  };
}
