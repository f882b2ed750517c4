import type { EmergencyForm } from '@stopfolio/core/emergency/saveEmergencyInfo';
import type { FieldSection } from '@stopfolio/core/records/fields/fieldTables';
import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { LabeledValue } from '../../components/LabeledValue';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import { PlainFieldValue } from '../records/PlainFieldValue';
import { ContactRow, ContactSection } from './ContactSection';

export interface EmergencyDetailsProps {
  info: EmergencyForm;
}

export function EmergencyDetails({ info }: EmergencyDetailsProps): ReactNode {
  const { t } = useTranslation(['emergency', 'fields']);
  const medicalValues = renderSection(info, 'medical');
  const insuranceValues = renderSection(info, 'insurance');
  return (
    <>
      {info.bloodType || medicalValues.length > 0 ? (
        <Section title={t('medical')}>
          <Panel>
            <LabeledValue
              variant="keyFigure"
              label={t('fields:emergencyInfo.bloodType')}
              value={info.bloodType.replace(/[+−]$/, sign =>
                t(sign === '+' ? 'rhesus.positive' : 'rhesus.negative'),
              )}
            />
            {medicalValues}
          </Panel>
        </Section>
      ) : null}
      <ContactSection title={t('fields:emergencyInfo.contacts')} contacts={info.contacts} />
      {insuranceValues.length > 0 ? (
        <Section title={t('insurance')}>
          <Panel>{insuranceValues}</Panel>
        </Section>
      ) : null}
    </>
  );
}

/** Text is set large, and a phone number is a call button. */
function renderSection(info: EmergencyForm, section: FieldSection<'emergencyInfo'>): ReactNode[] {
  return listFilledFields('emergencyInfo', info, section).map(field =>
    field.kind === 'phone' ? (
      <ContactRow
        key={field.name}
        label={getFieldLabel('emergencyInfo', field.name)}
        phone={field.value}
      />
    ) : (
      <PlainFieldValue
        key={field.name}
        type="emergencyInfo"
        data={info}
        field={field}
        variant={field.kind === 'code' ? 'code' : 'section'}
      />
    ),
  );
}
