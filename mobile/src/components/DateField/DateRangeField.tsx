import { countDaysBetween, type DateRange } from '@stopfolio/core/foundation/time/calendarDates';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { PickerField, type PickedValueProps } from '../PickerField';
import { DateRangePicker } from './DateRangePicker';

export type DateRangeFieldProps = PickedValueProps<DateRange>;

export function DateRangeField(props: DateRangeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { value } = props;
  const dayCount = value && countDaysBetween(value.startDate, value.endDate) + 1;
  return (
    <PickerField
      help={dayCount ? t('calendar.dayCount', { count: dayCount }) : undefined}
      {...props}
      icon={Calendar}
      valueText={value && formatDateRange(value.startDate, value.endDate)}
      renderPicker={pickRange => <DateRangePicker value={value} onPick={pickRange} />}
    />
  );
}
