import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { SyncPanel } from './SyncPanel';

export function AccountSection(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <Section title={t('sectionTitle')}>
      <SyncPanel onOpenAccount={() => navigation.navigate('Account')} />
    </Section>
  );
}
