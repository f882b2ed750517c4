import { CARD_TYPES, TRANSPORT_MODES } from '@stopfolio/core/records/cardDeclaration';
import { isFieldVisible } from '@stopfolio/core/cards/cardFields';
import { isJourney } from '@stopfolio/core/cards/cardTimes';
import { getDefaultTitle, resolveTitle } from '@stopfolio/core/cards/defaultTitle';
import type { FieldSection } from '@stopfolio/core/records/fields/fieldTables';
import { listPlainFields } from '@stopfolio/core/records/fields/listFields';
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
import { PlainFieldInput } from '../../records/PlainFieldInputs';
import { BookingTermFields } from './BookingTermFields';
import type { CardFormProps } from './CardFormProps';
import { ScheduleFields } from './ScheduleFields';
import { TravelerFields } from './TravelerFields';

export interface CardFieldsProps extends CardFormProps {
  range: DateRange;
  stops: Stop[];
}

/** The panels of a card's form, without its attachments. */
export function CardFields({
  range,
  stops,
  values,
  getError,
  onChange: applyPatch,
}: CardFieldsProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const onChange: CardFormProps['onChange'] = patch => {
    const title = resolveTitle({ ...values, ...patch }, values);
    const followsRoute =
      !('title' in patch) && values.title.trim() && title !== values.title.trim();
    applyPatch(followsRoute ? { ...patch, title } : patch);
  };
  const formProps = { values, onChange, getError };
  const [isTypePicked, setIsTypePicked] = useState(false);
  const [isLocalScriptOpen, setIsLocalScriptOpen] = useState(false);
  if (
    !isLocalScriptOpen &&
    listPlainFields('card', 'localScript').some(({ name }) => values[name])
  ) {
    setIsLocalScriptOpen(true);
  }
  const renderSection = (section: FieldSection<'card'>): ReactNode[] =>
    listPlainFields('card', section)
      .filter(({ name }) => isFieldVisible(values, name))
      .map(field => (
        <PlainFieldInput
          key={`${values.type}/${field.name}`}
          autoFocus={
            isTypePicked && values.type === 'flight' && section === 'service' && !values[field.name]
          }
          type="card"
          field={field}
          data={values}
          value={values[field.name]}
          error={getError(field.name)}
          onChange={text => onChange({ [field.name]: text })}
        />
      ));
  const bookingFields = [...renderSection('service'), ...renderSection('booking')];
  const boardingFields = renderSection('boarding');
  const contactFields = [...renderSection('contact'), ...renderSection('address')];
  const travelerFields = isFieldVisible(values, 'travelers') && <TravelerFields {...formProps} />;

  const contactPanel = (contactFields.length > 0 || isLocalScriptOpen) && (
    <Panel>
      {contactFields}
      {isLocalScriptOpen ? (
        renderSection('localScript')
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
          label={t('fields:card.type')}
          options={CARD_TYPES.map(value => ({
            value,
            label: t(`types.${value}`),
            icon: CARD_TYPE_ICONS[value],
          }))}
          value={values.type}
          onChange={type => {
            setIsTypePicked(true);
            onChange({ type });
          }}
        />
        <TextField
          label={t('fields:card.title')}
          placeholder={
            getDefaultTitle(values) ||
            t(
              `editor.titlePlaceholders.${values.type === 'flight' || isJourney(values) ? 'journey' : values.type}`,
            )
          }
          value={values.title}
          error={getError('title')}
          onChange={title => onChange({ title })}
        />
        {values.type === 'transport' && (
          <ChipField
            label={t('fields:card.transportMode')}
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
          {travelerFields}
        </Panel>
      )}
      {values.type !== 'contact' && contactPanel}
      <Panel>
        {boardingFields.length === 0 && travelerFields}
        <BookingTermFields stops={stops} {...formProps} />
      </Panel>
      <Panel>{renderSection('notes')}</Panel>
    </>
  );
}
