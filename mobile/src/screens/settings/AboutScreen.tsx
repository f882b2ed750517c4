import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen title={t('about.title')}>
      <ScrollContent tabIndex={0}>
        <Panel>
          <ListRow
            icon={Route}
            tone="filled"
            title={t('common:appName')}
            caption={t('about.version', { version })}
          />
          <AppText color="textSecondary">{t('about.description')}</AppText>
        </Panel>
        <Section title={t('about.creditsTitle')}>
          <Panel isList>
            {t('about.credits', { returnObjects: true }).map(credit => (
              <ListRow key={credit.title} {...credit} />
            ))}
          </Panel>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
