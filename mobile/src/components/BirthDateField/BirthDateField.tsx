import {
  addCalendarDays,
  addCalendarMonths,
  listCalendarDates,
} from '@stopfolio/core/foundation/time/calendarDates';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { PickerField, type PickedValueProps } from '../PickerField';
import { PickerGrid } from '../PickerGrid';
import { PillButton } from '../PillButton';

const YEAR_COUNT = 110;

/** The value is `YYYY-MM-DD`. */
export type BirthDateFieldProps = PickedValueProps;

/** Any past date in three taps: the year, the month, then the day. */
export function BirthDateField(props: BirthDateFieldProps): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <PickerField
      {...props}
      icon={Calendar}
      valueText={props.value && formatDate(props.value)}
      renderPicker={pickDate => <BirthDatePicker value={props.value} onPick={pickDate} />}
    />
  );
}

interface BirthDatePickerProps {
  value: string | null;
  onPick: (date: string) => void;
}

function BirthDatePicker({ value, onPick }: BirthDatePickerProps): ReactNode {
  const { formatDate } = useFormatters();
  const currentYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState<string>();
  const [firstDate, setFirstDate] = useState<string>();
  if (!year) {
    const years = Array.from({ length: YEAR_COUNT }, (_, index) => String(currentYear - index));
    return (
      <PickerGrid
        columnCount={5}
        value={value?.slice(0, 4)}
        cells={years.map(text => ({ value: text, text }))}
        onPick={setYear}
      />
    );
  }
  return (
    <>
      <PillButton
        variant="text"
        icon={ChevronLeft}
        label={firstDate ? formatDate(firstDate, 'monthAndYear') : year}
        onPress={() => (firstDate ? setFirstDate : setYear)(undefined)}
      />
      {firstDate ? (
        <PickerGrid
          columnCount={7}
          value={value}
          cells={listCalendarDates(
            firstDate,
            addCalendarDays(addCalendarMonths(firstDate, 1), -1),
          ).map((date, index) => ({
            value: date,
            text: String(index + 1),
            label: formatDate(date),
          }))}
          onPick={onPick}
        />
      ) : (
        <PickerGrid
          columnCount={3}
          value={value && `${value.slice(0, 7)}-01`}
          cells={Array.from({ length: 12 }, (_, index) => {
            const date = addCalendarMonths(`${year}-01-01`, index);
            return { value: date, text: formatDate(date, 'month') };
          })}
          onPick={setFirstDate}
        />
      )}
    </>
  );
}
