import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useProAccess } from '../pro/useProAccess';

export function CountdownSection(): ReactNode {
  const { t } = useTranslation('widgets');
  const navigation = useAppNavigation();
  const { widgetPublisher, notificationScheduler } = useServices().adapters;
  const { showsCountdownNotification, showsLiveActivity } = useSettings();
  const updateSettings = useUpdateSettings();
  const { hasAccess, runWithAccess } = useProAccess('widgets');
  const [isDenied, setIsDenied] = useState(false);
  const openSystemSettings = useAction(() => Linking.openSettings());
  const setNotificationEnabled = useAction(async (isEnabled: boolean) => {
    const isGranted = isEnabled && (await notificationScheduler.requestPermission()) === 'granted';
    setIsDenied(isEnabled && !isGranted);
    await updateSettings({ showsCountdownNotification: isGranted });
  });
  if (!widgetPublisher) {
    return null;
  }
  const proCaption = hasAccess ? undefined : t('proCaption');
  return (
    <Section title={t('title')}>
      <Panel isList>
        <SwitchRow
          icon={CalendarClock}
          title={t('notification.title')}
          description={t('notification.description')}
          value={showsCountdownNotification}
          onChange={setNotificationEnabled}
        />
        {widgetPublisher.supportsLiveActivity && (
          <SwitchRow
            icon={Timer}
            title={t('liveActivity.title')}
            caption={proCaption}
            description={t('liveActivity.description')}
            value={hasAccess && showsLiveActivity}
            onChange={value => runWithAccess(() => updateSettings({ showsLiveActivity: value }))}
          />
        )}
        <ListRow
          icon={LayoutGrid}
          title={t('homeScreen.title')}
          caption={proCaption}
          description={t(hasAccess ? 'homeScreen.unlocked' : 'homeScreen.locked')}
          onPress={
            hasAccess ? undefined : () => navigation.navigate('Paywall', { feature: 'widgets' })
          }
        />
      </Panel>
      {isDenied && (
        <Notice
          tone="warning"
          message={t('notification.denied')}
          action={{ label: t('notification.openSettings'), onPress: openSystemSettings }}
        />
      )}
    </Section>
  );
}
