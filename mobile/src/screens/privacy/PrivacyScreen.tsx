import { REQUEST_PURPOSES, type RequestPurpose } from '@stopfolio/core/api/requestPurposes';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { DeviceDataSection } from '../../features/privacy/DeviceDataSection';
import { NetworkActivitySection } from '../../features/privacy/NetworkActivitySection';
import { PlatformServicesSection } from '../../features/privacy/PlatformServicesSection';
import { useServices } from '../../services/useServices';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { textRecognizer } = useServices().adapters;
  const purposes = REQUEST_PURPOSES.filter(
    purpose => purpose !== 'scanner' || textRecognizer.cacheModels,
  );

  /** Turning one purpose on while staying offline enables that purpose alone. */
  function setPurposeAllowed(changedPurpose: RequestPurpose, isAllowed: boolean): void {
    const disabledPurposes = REQUEST_PURPOSES.filter(
      purpose => !(purpose === changedPurpose ? isAllowed : isPurposeAllowed(settings, purpose)),
    );
    void updateSettings({ staysOffline: false, disabledPurposes });
  }

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <Panel>
          <Row gap="md">
            <IconTile icon={ShieldCheck} tone="filled" />
            <AppText variant="heading">{t('promise.title')}</AppText>
          </Row>
          <AppText color="textSecondary">{t('promise.message')}</AppText>
        </Panel>
        <Panel isList>
          <SwitchRow
            icon={WifiOff}
            title={t('stayOffline.title')}
            description={t('stayOffline.description')}
            value={settings.staysOffline}
            onChange={staysOffline => updateSettings({ staysOffline })}
          />
        </Panel>
        <Section title={t('purposesTitle')} note={t('purposesNote')}>
          <Panel isList>
            {purposes.map(purpose => (
              <SwitchRow
                key={purpose}
                title={t(`purposes.${purpose}.title`)}
                description={t(`purposes.${purpose}.description`)}
                value={isPurposeAllowed(settings, purpose)}
                onChange={isAllowed => setPurposeAllowed(purpose, isAllowed)}
              />
            ))}
          </Panel>
        </Section>
        <NetworkActivitySection />
        <PlatformServicesSection />
        <DeviceDataSection />
      </ScrollContent>
    </Screen>
  );
}
