import {
  loadMedicalTranslation,
  MEDICAL_LANGUAGES,
  type MedicalLanguage,
} from '@stopfolio/core/emergency/loadMedicalTranslation';
import {
  findCountryLanguage,
  LANGUAGE_DETAILS,
} from '@stopfolio/core/phrasebook/phrasebookLanguages';
import { skipToken, useQuery } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { SelectField } from '../../components/SelectField';
import { EmergencyDetails, type EmergencyDetailsProps } from './EmergencyDetails';
import { MedicalTranslationContext } from './TranslatedText';

export interface TranslatedDetailsProps extends Pick<EmergencyDetailsProps, 'info'> {
  countryCode: string | null;
}

/** The country's language needs no tap, since the user may be unable to help. */
export function TranslatedDetails({ info, countryCode }: TranslatedDetailsProps): ReactNode {
  const { t } = useTranslation(['emergency', 'utilities']);
  const [pickedLanguage, setPickedLanguage] = useState<MedicalLanguage | 'en'>();
  const preferredLanguage = pickedLanguage ?? findCountryLanguage(countryCode) ?? 'en';
  const language = preferredLanguage === 'en' ? null : preferredLanguage;
  const { data: translation } = useQuery({
    queryKey: ['medicalTranslation', language],
    queryFn: language ? () => loadMedicalTranslation(language) : skipToken,
    staleTime: Infinity,
  });
  return (
    <MedicalTranslationContext value={translation}>
      <EmergencyDetails info={info}>
        <Panel>
          <SelectField
            label={t('translation.label')}
            placeholder={t('translation.none')}
            options={MEDICAL_LANGUAGES.map(value => ({
              value,
              label: t(`utilities:phrasebook.languages.${value}`),
              caption: LANGUAGE_DETAILS[value].nativeName,
            })).sort((left, right) => left.label.localeCompare(right.label))}
            value={language}
            onChange={setPickedLanguage}
            onClear={() => setPickedLanguage('en')}
          />
          {language && <Notice icon={Languages} message={t('translation.notice')} />}
        </Panel>
      </EmergencyDetails>
    </MedicalTranslationContext>
  );
}
