import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/useServices';
import { useLookupBlocker } from './useLookupBlocker';

/** Asks, until it is answered once, whether Apple's or Google's map may be used. */
export function SystemMapQuestion(): ReactNode {
  const { t } = useTranslation('maps');
  const vendor = useServices().adapters.mapRenderer?.vendor;
  const { allowsSystemMaps } = useSettings();
  const updateSettings = useUpdateSettings();
  const blocker = useLookupBlocker('mapTiles');
  if (!vendor || allowsSystemMaps !== null || blocker === 'blocked') {
    return null;
  }
  return (
    <Column gap="sm">
      <AppText variant="rowTitle">{t('consent.title', { vendor })}</AppText>
      <AppText variant="help">{t('consent.message', { vendor })}</AppText>
      <Row wraps>
        <PillButton
          variant="tinted"
          label={t('consent.accept', { vendor })}
          onPress={() => updateSettings({ allowsSystemMaps: true })}
        />
        <PillButton
          variant="outlined"
          label={t('consent.decline')}
          onPress={() => updateSettings({ allowsSystemMaps: false })}
        />
      </Row>
    </Column>
  );
}
