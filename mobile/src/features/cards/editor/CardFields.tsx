import { CARD_TYPES, TRANSPORT_MODES } from '@stopfolio/core/records/cardDeclaration';
import { BOARDING_FIELDS, isFieldVisible } from '@stopfolio/core/cards/cardFields';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { DateRange } from '@stopfolio/core/foundation/time/calendarDates';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/ChipField';
import { FieldRow } from '../../../components/FieldRow';
import { Panel } from '../../../components/Panel';
import { PillButton } from '../../../components/PillButton';
import { TextField } from '../../../components/TextField';
import { CARD_TYPE_ICONS, TRANSPORT_MODE_ICONS } from '../../records/cardIcons';
import { CardTextField, type CardFormProps, type CardTextFieldName } from './CardTextField';
import { ScheduleFields } from './ScheduleFields';

const BOOKING_FIELDS = ['flightNumber', 'confirmation'] as const;
const CONTACT_FIELDS = ['phone', 'email', 'address'] as const;

export interface CardFieldsProps extends CardFormProps {
  range: DateRange;
  stops: Stop[];
}

/** The panels of a card's form, without its attachments. */
export function CardFields({ range, stops, ...formProps }: CardFieldsProps): ReactNode {
  const { t } = useTranslation('cards');
  const { values, onChange, getError } = formProps;
  const [isLocalScriptOpen, setIsLocalScriptOpen] = useState(false);
  if (!isLocalScriptOpen && (values.localName || values.localAddress)) {
    setIsLocalScriptOpen(true);
  }
  const renderVisibleFields = (fields: readonly CardTextFieldName[]): ReactNode[] =>
    fields
      .filter(field => isFieldVisible(values, field))
      .map(field => <CardTextField key={field} field={field} {...formProps} />);
  const bookingFields = renderVisibleFields(BOOKING_FIELDS);
  const boardingFields = renderVisibleFields(BOARDING_FIELDS);
  const contactFields = renderVisibleFields(CONTACT_FIELDS);

  const contactPanel = (contactFields.length > 0 || isLocalScriptOpen) && (
    <Panel>
      {contactFields}
      {isLocalScriptOpen ? (
        <>
          <CardTextField field="localName" {...formProps} />
          <CardTextField field="localAddress" {...formProps} />
        </>
      ) : (
        <PillButton
          variant="text"
          icon={Languages}
          label={t('editor.addLocalScript')}
          onPress={() => setIsLocalScriptOpen(true)}
        />
      )}
    </Panel>
  );

  return (
    <>
      <Panel>
        <ChipField
          label={t('fields.type')}
          options={CARD_TYPES.map(value => ({
            value,
            label: t(`types.${value}`),
            icon: CARD_TYPE_ICONS[value],
          }))}
          value={values.type}
          onChange={type => onChange({ type })}
        />
        <TextField
          label={t('fields.title')}
          placeholder={t(`editor.titlePlaceholders.${values.type}`)}
          value={values.title}
          error={getError('title')}
          onChange={title => onChange({ title })}
        />
        {values.type === 'transport' && (
          <ChipField
            label={t('fields.transportMode')}
            options={TRANSPORT_MODES.map(value => ({
              value,
              label: t(`modes.${value}`),
              icon: TRANSPORT_MODE_ICONS[value],
            }))}
            value={values.transportMode}
            onChange={transportMode => onChange({ transportMode })}
          />
        )}
        {bookingFields.length > 0 && <FieldRow>{bookingFields}</FieldRow>}
      </Panel>
      {values.type === 'contact' && contactPanel}
      <ScheduleFields range={range} stops={stops} {...formProps} />
      {boardingFields.length > 0 && (
        <Panel>
          <FieldRow>{boardingFields}</FieldRow>
        </Panel>
      )}
      {values.type !== 'contact' && contactPanel}
      <Panel>
        <CardTextField field="notes" {...formProps} />
      </Panel>
    </>
  );
}
