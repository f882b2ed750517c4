import { parsePrice } from '@stopfolio/core/cards/bookingForm';
import { isFieldVisible } from '@stopfolio/core/cards/cardFields';
import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
} from '@stopfolio/core/foundation/time/localDateTimes';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/AmountField';
import { CurrencyField } from '../../../components/CurrencyField';
import { DateField } from '../../../components/DateField';
import { FieldRow } from '../../../components/FieldRow';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { TimeField } from '../../../components/TimeField';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useHomeCurrency } from '../../settings/useHomeCurrency';
import type { CardFormProps } from './CardFormProps';

export interface BookingTermFieldsProps extends CardFormProps {
  stops: Stop[];
}

/** The price, the link and cancellation, folded away until one of them has a value. */
export function BookingTermFields({ stops, ...formProps }: BookingTermFieldsProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const [isOpen, setIsOpen] = useState(false);
  const { values, onChange, getError } = formProps;
  if (!isOpen && (values.price || values.link || values.cancelBy || values.cancelled)) {
    setIsOpen(true);
  }
  if (!isOpen) {
    return (
      <PillButton
        variant="text"
        icon={Plus}
        label={t(isFieldVisible(values, 'price') ? 'editor.addTerms' : 'editor.addLink')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <>
      {isFieldVisible(values, 'price') && <PriceFields stops={stops} {...formProps} />}
      <TextField
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('fields:card.link')}
        value={values.link}
        error={getError('link')}
        onChange={link => onChange({ link })}
      />
      {isFieldVisible(values, 'cancelBy') && <DeadlineFields {...formProps} />}
      {isFieldVisible(values, 'cancelled') && (
        <SwitchRow
          title={t('fields:card.cancelled')}
          value={values.cancelled}
          onChange={cancelled => onChange({ cancelled })}
        />
      )}
    </>
  );
}

function PriceFields({ stops, values, onChange, getError }: BookingTermFieldsProps): ReactNode {
  const { t } = useTranslation('fields');
  const formatMoney = useMoneyFormatter();
  const homeCurrency = useHomeCurrency();
  const priceCurrency = values.priceCurrency ?? (values.price ? null : homeCurrency);
  const amount = parsePrice(values)?.amount;
  return (
    <FieldRow>
      <AmountField
        label={t('card.price')}
        help={amount && priceCurrency ? formatMoney(amount, priceCurrency) : undefined}
        value={values.price ?? ''}
        error={getError('price')}
        onChange={price => onChange({ price: price || null, priceCurrency })}
      />
      <CurrencyField
        label={t('card.priceCurrency')}
        suggestedCodes={[
          homeCurrency,
          ...stops.flatMap(({ data }) => findCountry(data.countryCode)?.currency ?? []),
        ]}
        value={priceCurrency}
        onChange={code => onChange({ priceCurrency: code })}
      />
    </FieldRow>
  );
}

function DeadlineFields({ values: { cancelBy, startDate }, onChange }: CardFormProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const { permission, grantAction } = useNotificationPermission();
  const [date, time] = [getDatePart(cancelBy), getTimePart(cancelBy)];
  return (
    <>
      <DateField
        label={t('fields:card.cancelBy')}
        highlightedRange={startDate ? { startDate, endDate: startDate } : null}
        value={date}
        onChange={newDate => onChange({ cancelBy: joinDateAndTime(newDate, time) })}
        onClear={() => onChange({ cancelBy: null })}
      />
      {date ? (
        <TimeField
          label={t('editor.deadlineTime')}
          placeholder={t('editor.endOfDay')}
          help={permission === 'granted' ? t('editor.reminderHelp') : undefined}
          value={time}
          onChange={newTime => onChange({ cancelBy: joinDateAndTime(date, newTime) })}
          onClear={() => onChange({ cancelBy: date })}
        />
      ) : null}
      {date && permission && permission !== 'granted' ? (
        <Notice icon={Bell} message={t('editor.reminderOff')} action={grantAction} />
      ) : null}
    </>
  );
}
