import { listEmergencyNumbers } from '@stopfolio/core/emergency/emergencyNumbers';
import { COUNTRIES, findCountry } from '@stopfolio/core/foundation/regions/regions';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { SelectField } from '../../components/SelectField';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export interface EmergencyNumbersProps {
  /** Listed first in the picker. */
  countryCodes: string[];
  countryCode: string | null;
  onCountryChange: (countryCode: string) => void;
}

export function EmergencyNumbers({
  countryCodes,
  countryCode,
  onCountryChange,
}: EmergencyNumbersProps): ReactNode {
  const { t } = useTranslation('emergency');
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const numbers = countryCode ? listEmergencyNumbers(countryCode) : [];
  const options = [...new Set([...countryCodes.map(findCountry), ...COUNTRIES])].flatMap(country =>
    country ? [{ value: country.code, label: country.name }] : [],
  );
  return (
    <Panel>
      <SelectField
        label={t('country')}
        placeholder={t('chooseCountry')}
        options={options}
        value={countryCode}
        onChange={onCountryChange}
      />
      {numbers.length === 0 ? (
        <Notice message={t('noNumbers')} />
      ) : (
        <Row wraps align="stretch">
          {numbers.map(({ number, services }) => {
            const name = joinCaptionParts(...services.map(service => t(`services.${service}`)));
            return (
              <Touchable
                key={number}
                aria-label={t('call', { name, number })}
                onPress={() => openUrl(`tel:${number}`)}
                style={[styles.tile, { backgroundColor: colors.dangerTint }]}>
                <Row gap="xs">
                  <Icon glyph={Phone} color="dangerText" size="iconSmall" />
                  <AppText variant="keyFigure" color="dangerText">
                    {number}
                  </AppText>
                </Row>
                <AppText variant="label" color="dangerText" align="center">
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.thumbnail,
  },
});
