import { translateBloodType } from '@stopfolio/core/emergency/loadMedicalTranslation';
import type { EmergencyForm } from '@stopfolio/core/emergency/saveEmergencyInfo';
import type { FieldSection } from '@stopfolio/core/records/fields/fieldTables';
import { listFilledFields, type FilledField } from '@stopfolio/core/records/fields/listFields';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { createFormatters } from '../../format/createFormatters';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatters } from '../../hooks/useFormatters';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import { ContactRow, ContactSection } from './ContactSection';
import { EmergencyField, LanguagePair } from './EmergencyField';
import { MedicalList } from './MedicalList';
import { TranslatedHeading, TranslatedText } from './TranslatedText';

export interface EmergencyDetailsProps {
  info: EmergencyForm;
  /** Shown under the medical details. */
  children?: ReactNode;
}

export function EmergencyDetails({ info, children }: EmergencyDetailsProps): ReactNode {
  const { t } = useTranslation(['emergency', 'fields']);
  const renderSection = (section: FieldSection<'emergencyInfo'>): ReactNode[] =>
    listFilledFields('emergencyInfo', info, section).map(field => (
      <TextValue key={field.name} field={field} />
    ));
  const medicalValues = [
    ...renderSection('identity'),
    info.birthDate && <BirthDate key="birthDate" birthDate={info.birthDate} />,
    info.bloodType && <BloodType key="bloodType" bloodType={info.bloodType} />,
    ...renderSection('medical'),
  ].filter(Boolean);
  const insuranceValues = renderSection('insurance');
  return (
    <>
      {medicalValues.length > 0 && (
        <Section title={t('medical')} trailing={<TranslatedHeading name="medical" />}>
          <Panel>
            {medicalValues}
            <TranslatedText
              variant="help"
              color="textSecondary"
              getText={({ texts }) => texts.disclaimer}
            />
          </Panel>
        </Section>
      )}
      {children}
      <ContactSection
        title={t('fields:emergencyInfo.contacts')}
        trailing={<TranslatedHeading name="contacts" />}
        contacts={info.contacts}
      />
      {insuranceValues.length > 0 && (
        <Section title={t('insurance')} trailing={<TranslatedHeading name="insurance" />}>
          <Panel>{insuranceValues}</Panel>
        </Section>
      )}
    </>
  );
}

function BirthDate({ birthDate }: { birthDate: string }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <EmergencyField name="birthDate">
      <LanguagePair>
        <AppText variant="section">{formatDate(birthDate)}</AppText>
        <TranslatedText
          variant="section"
          getText={({ language }) => createFormatters(language).formatDate(birthDate)}
        />
      </LanguagePair>
    </EmergencyField>
  );
}

function BloodType({ bloodType }: { bloodType: string }): ReactNode {
  const { t } = useTranslation('emergency');
  return (
    <EmergencyField name="bloodType">
      <LanguagePair>
        <AppText variant="title">
          {bloodType.replace(/[+−]$/, sign =>
            t(sign === '+' ? 'rhesus.positive' : 'rhesus.negative'),
          )}
        </AppText>
        <TranslatedText
          variant="heading"
          getText={translation => translateBloodType(bloodType, translation)}
        />
      </LanguagePair>
    </EmergencyField>
  );
}

/** Text is set large, and a phone number is a call button. */
function TextValue({ field }: { field: FilledField<'emergencyInfo'> }): ReactNode {
  const copyText = useCopyText();
  const { name, kind, value, isCopyable } = field;
  if (kind === 'phone') {
    return (
      <ContactRow label={getFieldLabel('emergencyInfo', name)} phone={value}>
        <TranslatedHeading name={name} />
      </ContactRow>
    );
  }
  return (
    <EmergencyField name={name}>
      {name === 'allergies' || name === 'medications' ? (
        <MedicalList field={name} text={value} />
      ) : (
        <Row justify="space-between">
          <AppText variant={kind === 'code' ? 'code' : 'section'} selectable>
            {value}
          </AppText>
          {isCopyable && (
            <IconButton
              icon={Copy}
              tone="neutral"
              label={getFieldLabel('emergencyInfo', `${name}Copy`)}
              onPress={() => copyText(value)}
            />
          )}
        </Row>
      )}
    </EmergencyField>
  );
}
