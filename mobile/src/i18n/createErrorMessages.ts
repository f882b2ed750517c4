import { AccountKeyError } from '@stopfolio/core/account/accountErrors';
import { ApiError } from '@stopfolio/core/api/ApiError';
import { MissingModelError } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import {
  ValidationError,
  type ValidationIssue,
} from '@stopfolio/core/foundation/validation/ValidationError';
import { i18n, type TranslationNamespace } from './i18n';

export interface ErrorMessages {
  describeIssue: (issue: ValidationIssue) => string;
  describeError: (error: unknown) => string;
}

/** Words errors for the user. `errors.<code>` is looked up in `namespace`, then in `common`. */
export function createErrorMessages(namespace: TranslationNamespace = 'common'): ErrorMessages {
  const { t } = i18n;
  const translateCode = (code: string, defaultValue: string, values?: object): string =>
    i18n.t(`errors.${code}`, { ...values, ns: [namespace, 'common'], defaultValue });
  const describeIssue = ({ code, values }: ValidationIssue): string =>
    translateCode(code, t('errors.invalid'), values);
  function describeError(error: unknown): string {
    if (error instanceof ValidationError) {
      return [...new Set(error.issues.map(describeIssue))].join(' ');
    }
    if (error instanceof AccountKeyError) {
      return translateCode(error.code, t('errors.unexpected'));
    }
    if (error instanceof MissingModelError) {
      return t('errors.noScanner');
    }
    if (error instanceof ApiError) {
      return translateCode(error.code ?? error.kind, t(`errors.${error.kind}`));
    }
    return t(
      /SQLITE_FULL|disk is full|ENOSPC|quota/i.test(String(error))
        ? 'errors.storageFull'
        : 'errors.unexpected',
    );
  }
  return { describeIssue, describeError };
}
