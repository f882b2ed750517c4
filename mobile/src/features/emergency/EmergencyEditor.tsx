import { emergencyInfoDeclaration } from '@stopfolio/core/records/emergencyInfoDeclaration';
import {
  BLOOD_TYPES,
  saveEmergencyInfo,
  type EmergencyForm,
} from '@stopfolio/core/emergency/saveEmergencyInfo';
import type { EmergencyInfo } from '@stopfolio/core/records/recordTypes';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthDateField } from '../../components/BirthDateField';
import { Column } from '../../components/Column';
import { EditorScreen } from '../../components/EditorScreen';
import type { FieldProps } from '../../components/FieldFrame';
import { FullScreenModal } from '../../components/FullScreenModal';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../services/useServices';
import { PlainFieldInputs } from '../records/PlainFieldInputs';

const BLANK_CONTACT = { label: '', phone: '' };

export interface EmergencyEditorProps {
  info: EmergencyInfo | null;
  onClose: () => void;
}

export function EmergencyEditor({ info, onClose }: EmergencyEditorProps): ReactNode {
  const { t } = useTranslation(['emergency', 'fields']);
  const { store } = useServices();
  const form = useEditorForm({
    draftKey: 'emergencyInfo',
    initialValues:
      info?.data ?? emergencyInfoDeclaration.schema.parse({ contacts: [BLANK_CONTACT] }),
    base: info,
    errorNamespace: 'emergency',
    save: (values, base) => saveEmergencyInfo(store, values, base),
    onSaved: onClose,
  });
  return (
    <FullScreenModal label={t('editTitle')} onClose={onClose}>
      <EditorScreen title={t('editTitle')} form={form} onClose={onClose}>
        <Panel>
          <PlainFieldInputs type="emergencyInfo" section="identity" bindField={form.bindField} />
          <BirthDateField
            label={t('fields:emergencyInfo.birthDate')}
            {...form.bindField('birthDate')}
            onClear={() => form.setValues({ birthDate: null })}
          />
        </Panel>
        <Section title={t('fields:emergencyInfo.contacts')}>
          <ContactFields {...form.bindField('contacts')} />
        </Section>
        <Section title={t('medical')}>
          <Panel>
            <SelectField
              label={t('fields:emergencyInfo.bloodType')}
              options={BLOOD_TYPES.map(value => ({ value, label: value }))}
              valueText={form.values.bloodType}
              {...form.bindField('bloodType')}
              onClear={() => form.setValues({ bloodType: '' })}
            />
            <PlainFieldInputs type="emergencyInfo" section="medical" bindField={form.bindField} />
          </Panel>
        </Section>
        <Section title={t('insurance')}>
          <Panel>
            <PlainFieldInputs type="emergencyInfo" section="insurance" bindField={form.bindField} />
          </Panel>
        </Section>
      </EditorScreen>
    </FullScreenModal>
  );
}

function ContactFields({
  value: contacts,
  onChange,
  error,
}: Omit<FieldProps<EmergencyForm['contacts']>, 'label'>): ReactNode {
  const { t } = useTranslation(['emergency', 'fields']);
  const updateContact = (contactIndex: number, patch: Partial<typeof BLANK_CONTACT>): void =>
    onChange(
      contacts.map((contact, index) =>
        index === contactIndex ? { ...contact, ...patch } : contact,
      ),
    );
  return (
    <Panel>
      {contacts.map((contact, index) => (
        <Row key={index} align="flex-end">
          <Column fills>
            <TextField
              autoCapitalize="words"
              label={t('fields:emergencyInfo.contactName', { number: index + 1 })}
              value={contact.label}
              onChange={label => updateContact(index, { label })}
            />
            <TextField
              inputMode="tel"
              label={t('fields:emergencyInfo.contactPhone', { number: index + 1 })}
              value={contact.phone}
              onChange={phone => updateContact(index, { phone })}
            />
          </Column>
          <IconButton
            icon={Trash}
            tone="plain"
            label={t('removeContact', { number: index + 1 })}
            onPress={() => onChange(contacts.filter((_, otherIndex) => otherIndex !== index))}
          />
        </Row>
      ))}
      {error ? <Notice tone="danger" message={error} /> : null}
      <PillButton
        variant="tinted"
        icon={Plus}
        label={t('addContact')}
        onPress={() => onChange([...contacts, BLANK_CONTACT])}
      />
    </Panel>
  );
}
