import type { DateRange } from '@stopfolio/core/foundation/time/calendarDates';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { PickerField, type PickedValueProps } from '../PickerField';
import { MonthCalendar } from './MonthCalendar';

/** The value is `YYYY-MM-DD`. */
export interface DateFieldProps extends PickedValueProps {
  /** Tinted in the calendar, which opens on its first month while there is no value. */
  highlightedRange?: DateRange | null;
}

export function DateField({ highlightedRange, ...fieldProps }: DateFieldProps): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <PickerField
      {...fieldProps}
      icon={Calendar}
      valueText={fieldProps.value && formatDate(fieldProps.value)}
      renderPicker={pickDate => (
        <MonthCalendar
          value={fieldProps.value}
          highlightedRange={highlightedRange}
          onPick={pickDate}
        />
      )}
    />
  );
}
