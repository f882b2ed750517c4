import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/useServices';
import { ServerAddressSheet } from './ServerAddressSheet';

export interface ServerAddressRowProps {
  isEditable: boolean;
}

export function ServerAddressRow({ isEditable }: ServerAddressRowProps): ReactNode {
  const { t } = useTranslation('account');
  const { defaultServerOrigin } = useServices().adapters.device;
  const origin = useSettings().serverOrigin ?? defaultServerOrigin;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={Server}
        title={t('server.title')}
        caption={origin ?? t('server.unset')}
        description={isEditable ? undefined : t('server.locked')}
        onPress={isEditable ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <ServerAddressSheet origin={origin} onClose={() => setIsEditing(false)} />}
    </>
  );
}
