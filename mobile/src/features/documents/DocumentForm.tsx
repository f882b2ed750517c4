import { DOCUMENT_KINDS, type DocumentKind } from '@stopfolio/core/records/documentDeclaration';
import {
  createDocumentInput,
  getDefaultTripId,
  saveDocument,
  type DocumentInput,
} from '@stopfolio/core/documents/saveDocument';
import type { TravelDocument } from '@stopfolio/core/records/recordTypes';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthDateField } from '../../components/BirthDateField';
import { ChipField } from '../../components/ChipField';
import { CountryField } from '../../components/CountryField';
import { DateField } from '../../components/DateField';
import { EditorScreen } from '../../components/EditorScreen';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useRecords } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { AttachmentsField } from '../capture/AttachmentsField';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { PlainFieldInputs } from '../records/PlainFieldInputs';
import { DOCUMENT_ICONS } from './documentIcons';
import { MaskedNumber } from './MaskedNumber';
import { usePassportReading } from './usePassportReading';

export interface DocumentFormProps {
  draftKey: string;
  document: TravelDocument | null;
  initialData: Partial<DocumentInput>;
  onSaved: (document: TravelDocument) => void;
}

const ALL_TRIPS = 'all';
const REMINDER_DAY_COUNTS = [0, 1, 7, 14, 30, 60, 90, 180, 270, 365];

export function DocumentForm({
  draftKey,
  document,
  initialData,
  onSaved,
}: DocumentFormProps): ReactNode {
  const { t } = useTranslation(['documents', 'fields']);
  const { store } = useServices();
  const trips = useRecords('trip') ?? [];
  const { permission, requestPermission } = useNotificationPermission();
  const [isNumberRevealed, setIsNumberRevealed] = useState(false);
  const [isTripChosen, setIsTripChosen] = useState(document !== null);
  const form = useEditorForm({
    draftKey,
    initialValues: createDocumentInput(initialData),
    base: document,
    save: (input, base) => saveDocument(store, input, base),
    onSaved(savedDocument: TravelDocument) {
      if (savedDocument.data.expiresOn && permission === 'undetermined') {
        void requestPermission();
      }
      onSaved(savedDocument);
    },
  });
  const { values, bindField, setValues } = form;
  const passportStatus = usePassportReading(form, document?.data.pages ?? []);

  function changeKind(kind: DocumentKind): void {
    const hasOwnTitle =
      values.title !== '' && values.title !== (values.kind && t(`kinds.${values.kind}`));
    setValues({
      kind,
      ...(!hasOwnTitle && { title: kind === 'other' ? '' : t(`kinds.${kind}`) }),
      ...(!isTripChosen && { tripId: getDefaultTripId(kind, initialData.tripId ?? null) }),
    });
  }

  return (
    <EditorScreen title={t(document ? 'editor.editTitle' : 'editor.newTitle')} form={form}>
      <Panel>
        <ChipField
          label={t('fields:document.kind')}
          options={DOCUMENT_KINDS.map(kind => ({
            value: kind,
            label: t(`kinds.${kind}`),
            icon: DOCUMENT_ICONS[kind],
          }))}
          {...bindField('kind')}
          onChange={changeKind}
        />
        <PlainFieldInputs type="document" section="heading" bindField={bindField} />
      </Panel>
      <AttachmentsField subject="document" {...bindField('pages')} />
      {passportStatus && (
        <Notice tone="accent" icon={ScanLine} message={t(`editor.passport.${passportStatus}`)} />
      )}
      <Panel>
        {values.kind !== 'receipt' && (
          <TextField
            label={t('fields:document.holder')}
            autoCapitalize="words"
            {...bindField('holder')}
          />
        )}
        {values.kind === 'passport' && (
          <>
            <CountryField
              label={t('fields:document.nationality')}
              {...bindField('nationality')}
              onClear={() => setValues({ nationality: null })}
            />
            <BirthDateField
              label={t('fields:document.birthDate')}
              {...bindField('birthDate')}
              onClear={() => setValues({ birthDate: null })}
            />
          </>
        )}
        {values.number && !isNumberRevealed ? (
          <MaskedNumber revealedNumber={null} onPress={() => setIsNumberRevealed(true)} />
        ) : (
          <TextField
            isCode
            label={t('fields:document.number')}
            help={t('editor.numberHelp')}
            autoComplete="off"
            autoFocus={isNumberRevealed}
            {...bindField('number')}
            onChange={number => {
              setIsNumberRevealed(true);
              setValues({ number });
            }}
          />
        )}
        <DateField
          label={t('fields:document.expiresOn')}
          placeholder={t('editor.noExpiry')}
          {...bindField('expiresOn')}
          onClear={() => setValues({ expiresOn: null })}
        />
        {values.expiresOn ? (
          <SelectField
            label={t('fields:document.reminderDaysBefore')}
            options={REMINDER_DAY_COUNTS.map(count => ({
              value: String(count),
              label: t('editor.reminderLead', { count }),
            }))}
            value={String(values.reminderDaysBefore)}
            valueText={t('editor.reminderLead', { count: values.reminderDaysBefore })}
            onChange={dayCount => setValues({ reminderDaysBefore: Number(dayCount) })}
          />
        ) : null}
        <SelectField
          label={t('fields:document.tripId')}
          options={[
            { value: ALL_TRIPS, label: t('editor.allTrips') },
            ...trips.map(({ id, data }) => ({ value: id, label: data.name })),
          ]}
          value={values.tripId ?? ALL_TRIPS}
          onChange={tripId => {
            setIsTripChosen(true);
            setValues({ tripId: tripId === ALL_TRIPS ? null : tripId });
          }}
        />
        {document?.data.expiresOn ? (
          <SwitchRow
            title={t('fields:document.replaced')}
            description={t('editor.replacedHelp')}
            {...bindField('replaced')}
          />
        ) : null}
      </Panel>
    </EditorScreen>
  );
}
