import { THEME_PREFERENCES } from '@stopfolio/core/settings/settings';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/ChipField';
import { CurrencyField } from '../../components/CurrencyField';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { AccountSection } from '../../features/account/AccountSection';
import { NotificationSection } from '../../features/notifications/NotificationSection';
import { ProSection } from '../../features/pro/ProSection';
import { RatesSection } from '../../features/rates/RatesSection';
import { TemperatureUnitField } from '../../features/weather/TemperatureUnitField';
import { CountdownSection } from '../../features/widgets/CountdownSection';
import { FailedTasksNotice } from '../../features/settings/FailedTasksNotice';
import { useHomeCurrency } from '../../features/settings/useHomeCurrency';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'privacy', 'trash']);
  const navigation = useAppNavigation();
  const { theme } = useSettings();
  const updateSettings = useUpdateSettings();
  const homeCurrency = useHomeCurrency();
  return (
    <Screen title={t('common:settings')}>
      <ScrollContent>
        <FailedTasksNotice />
        <AccountSection />
        <Section title={t('preferences')}>
          <Panel>
            <CurrencyField
              label={t('homeCurrency')}
              help={t('homeCurrencyHelp')}
              value={homeCurrency}
              onChange={value => updateSettings({ homeCurrency: value })}
            />
            <ChipField
              label={t('theme')}
              options={THEME_PREFERENCES.map(value => ({ value, label: t(`themes.${value}`) }))}
              value={theme}
              onChange={value => updateSettings({ theme: value })}
            />
            <TemperatureUnitField />
          </Panel>
        </Section>
        <Section title={t('yourData')}>
          <Panel isList>
            <ListRow
              icon={ShieldCheck}
              title={t('privacy:title')}
              description={t('privacy:promise.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon={Trash}
              title={t('trash:title')}
              description={t('trash:subtitle')}
              onPress={() => navigation.navigate('Trash')}
            />
          </Panel>
        </Section>
        <ProSection />
        <NotificationSection />
        <CountdownSection />
        <RatesSection />
        <Panel isList>
          <ListRow
            icon={Info}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
