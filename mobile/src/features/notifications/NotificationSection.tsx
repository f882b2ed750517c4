import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useNotificationPermission } from './useNotificationPermission';

const STATUS_TONES = { granted: 'accent', denied: 'warning', undetermined: 'neutral' } as const;

export function NotificationSection(): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const { permission, grantAction } = useNotificationPermission();
  return (
    <Section title={t('notifications.section')}>
      <Panel isList>
        {permission && (
          <ListRow
            icon={Bell}
            title={t('notifications.permission')}
            description={t(`notifications.description.${permission}`)}
            trailing={
              <StatusBadge
                tone={STATUS_TONES[permission]}
                label={t(`notifications.status.${permission}`)}
              />
            }>
            {permission === 'granted' && Platform.OS === 'web' && (
              <AppText variant="help">{t('notifications.browserNote')}</AppText>
            )}
          </ListRow>
        )}
        {grantAction && <PillButton variant="tinted" {...grantAction} />}
        <ListRow
          icon={FileText}
          title={t('notifications.documents')}
          onPress={() => navigation.navigate('DocumentList')}
        />
      </Panel>
    </Section>
  );
}
