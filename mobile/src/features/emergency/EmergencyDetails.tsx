import type { EmergencyForm } from '@stopfolio/core/emergency/saveEmergencyInfo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { LabeledValue } from '../cards/view/LabeledValue';
import { ContactRow, ContactSection } from './ContactSection';

export interface EmergencyDetailsProps {
  info: EmergencyForm;
}

export function EmergencyDetails({ info }: EmergencyDetailsProps): ReactNode {
  const { t } = useTranslation('emergency');
  return (
    <>
      {info.bloodType || info.allergies || info.medications ? (
        <Section title={t('medical')}>
          <Panel>
            <LabeledValue
              variant="keyFigure"
              label={t('fields.bloodType')}
              value={info.bloodType.replace(/[+−]$/, sign =>
                t(sign === '+' ? 'rhesus.positive' : 'rhesus.negative'),
              )}
            />
            <LabeledValue variant="section" label={t('fields.allergies')} value={info.allergies} />
            <LabeledValue
              variant="section"
              label={t('fields.medications')}
              value={info.medications}
            />
          </Panel>
        </Section>
      ) : null}
      <ContactSection title={t('contacts')} contacts={info.contacts} />
      {info.insurer || info.policyNumber || info.insurerPhone ? (
        <Section title={t('insurance')}>
          <Panel>
            <LabeledValue variant="section" label={t('fields.insurer')} value={info.insurer} />
            <LabeledValue
              variant="code"
              label={t('fields.policyNumber')}
              value={info.policyNumber}
              copyLabel={t('copyPolicyNumber')}
            />
            {info.insurerPhone ? (
              <ContactRow label={t('fields.insurerPhone')} phone={info.insurerPhone} />
            ) : null}
          </Panel>
        </Section>
      ) : null}
    </>
  );
}
