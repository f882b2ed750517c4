import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

/** A service has a switch only on the system that offers it. */
export function PlatformServicesSection(): ReactNode {
  const { t } = useTranslation('privacy');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { title, note, maps, scanner, purchases, backup } = t('platforms', { returnObjects: true });
  return (
    <Section title={title} note={note}>
      <Panel isList>
        {Platform.OS === 'web' ? (
          <ListRow {...maps} />
        ) : (
          <SwitchRow
            {...maps}
            value={settings.allowsSystemMaps === true}
            onChange={allowsSystemMaps => updateSettings({ allowsSystemMaps })}
          />
        )}
        {Platform.OS === 'android' ? (
          <SwitchRow
            {...scanner}
            value={settings.allowsGoogleScanner}
            onChange={allowsGoogleScanner => updateSettings({ allowsGoogleScanner })}
          />
        ) : (
          <ListRow {...scanner} />
        )}
        <ListRow {...purchases} />
        <ListRow {...backup} />
      </Panel>
    </Section>
  );
}
