import { parseServerOrigin } from '@stopfolio/core/account/parseServerOrigin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../services/useServices';
import { FormSheet } from './FormSheet';

export interface ServerAddressSheetProps {
  origin: string | null;
  onClose: () => void;
}

/** An empty address returns to the one that the app was built with. */
export function ServerAddressSheet({ origin, onClose }: ServerAddressSheetProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { settings } = useServices();
  const form = useEditorForm({
    draftKey: null,
    errorNamespace: 'account',
    initialValues: { address: origin ?? '' },
    save: ({ address }) =>
      settings.updateSettings({ serverOrigin: address.trim() ? parseServerOrigin(address) : null }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('server.title')}
      form={form}
      submitButton={{ label: t('common:save') }}
      onClose={onClose}>
      <TextField
        label={t('server.field')}
        help={t('server.help')}
        placeholder={t('server.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('address')}
      />
    </FormSheet>
  );
}
