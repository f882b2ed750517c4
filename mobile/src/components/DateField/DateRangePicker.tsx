import type { DateRange } from '@stopfolio/core/foundation/time/calendarDates';
import { isMonthFirstLocale, parseDateInput } from '@stopfolio/core/foundation/time/parseDateInput';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useToday } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/useServices';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { PillButton } from '../PillButton';
import { Row } from '../Row';
import { TextField } from '../TextField';
import { MonthCalendar } from './MonthCalendar';

export interface DateRangePickerProps {
  value: DateRange | null;
  onPick: (range: DateRange) => void;
}

type RangeEnd = keyof DateRange;

/** Two taps in one calendar, or two typed dates. */
export function DateRangePicker({ value, onPick }: DateRangePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { locale } = useServices().adapters.device;
  const today = useToday();
  const endInputRef = useRef<TextInput>(null);
  const [pickedDates, setPickedDates] = useState<Partial<DateRange>>(value ?? {});
  const [texts, setTexts] = useState<Partial<DateRange>>({});
  const [activeEnd, setActiveEnd] = useState<RangeEnd>('startDate');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const readDate = (end: RangeEnd, earliestDate: string): string | undefined =>
    texts[end] === undefined
      ? pickedDates[end]
      : parseDateInput(texts[end], { earliestDate, isMonthFirst: isMonthFirstLocale(locale) });
  const startDate = readDate('startDate', today);
  const endDate = readDate('endDate', startDate ?? today);
  const dates = { startDate, endDate };
  const range = startDate && endDate && startDate <= endDate ? { startDate, endDate } : null;

  function pickDate(date: string): void {
    if (activeEnd === 'endDate' && startDate && startDate <= date) {
      onPick({ startDate, endDate: date });
    } else {
      setPickedDates({
        startDate: date,
        endDate: endDate && endDate >= date ? endDate : undefined,
      });
      setTexts({});
      setIsSubmitted(false);
      setActiveEnd('endDate');
    }
  }

  function submitRange(): void {
    return range ? onPick(range) : setIsSubmitted(true);
  }

  function getError(end: RangeEnd): string | undefined {
    if (isSubmitted && !dates[end]) {
      return t('calendar.invalid', { example: today });
    }
    return isSubmitted && end === 'endDate' && startDate ? t('calendar.reversed') : undefined;
  }

  return (
    <>
      <Row align="flex-start">
        {(['startDate', 'endDate'] as const).map(end => (
          <Column key={end} fills>
            <TextField
              ref={end === 'endDate' ? endInputRef : undefined}
              selectTextOnFocus
              autoCorrect={false}
              label={t(`calendar.${end}`)}
              help={texts[end] && dates[end] && formatDate(dates[end])}
              value={texts[end] ?? (dates[end] ? formatDate(dates[end]) : '')}
              error={getError(end)}
              onFocus={() => setActiveEnd(end)}
              onChange={text => {
                setTexts({ ...texts, [end]: text });
                setIsSubmitted(false);
              }}
              onSubmitEditing={end === 'endDate' ? submitRange : () => endInputRef.current?.focus()}
            />
          </Column>
        ))}
      </Row>
      <Row justify="space-between">
        <AppText color="textSecondary" aria-live="polite">
          {t(`calendar.choose.${activeEnd}`)}
        </AppText>
        <PillButton variant="text" label={t('calendar.done')} onPress={submitRange} />
      </Row>
      <MonthCalendar
        // Turns to the month of a typed date.
        key={texts[activeEnd] && dates[activeEnd]?.slice(0, 7)}
        value={(texts[activeEnd] ? dates[activeEnd] : startDate) ?? null}
        highlightedRange={range}
        onPick={pickDate}
      />
    </>
  );
}
