import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { ProStatusRow } from './ProStatusRow';

export function ProSection(): ReactNode {
  const { t } = useTranslation('pro');
  const navigation = useAppNavigation();
  return (
    <Section title={t('title')}>
      <Panel isList>
        <ProStatusRow onPress={() => navigation.navigate('Paywall', {})} />
      </Panel>
    </Section>
  );
}
