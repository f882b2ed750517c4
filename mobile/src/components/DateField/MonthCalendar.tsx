import {
  addCalendarDays,
  addCalendarMonths,
  isDateWithin,
  listCalendarDates,
  type DateRange,
} from '@stopfolio/core/foundation/time/calendarDates';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekStartByLocale } from 'weekstart';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useCurrentTime';
import { useServices } from '../../services/useServices';
import { sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { PickerGrid } from '../PickerGrid';
import { PillButton } from '../PillButton';
import { Row } from '../Row';

export interface MonthCalendarProps {
  value: string | null;
  highlightedRange?: DateRange | null;
  onPick: (date: string) => void;
}

const WEEK_LENGTH = 7;

/** Works on `YYYY-MM-DD` text, so the device's time zone cannot shift the picked day. */
export function MonthCalendar({ value, highlightedRange, onPick }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { locale } = useServices().adapters.device;
  const today = useToday();
  const [firstDate, setFirstDate] = useState(
    `${(value || highlightedRange?.startDate || today).slice(0, 7)}-01`,
  );
  const [showsYear, setShowsYear] = useState(false);
  const year = firstDate.slice(0, 4);
  const leadingDayCount =
    (new Date(firstDate).getUTCDay() - getWeekStartByLocale(locale) + WEEK_LENGTH) % WEEK_LENGTH;
  const movePage = (direction: number): void =>
    setFirstDate(addCalendarMonths(firstDate, direction * (showsYear ? 12 : 1)));

  return (
    <Column gap="sm" testID={`calendar-${year}`} style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          tone="neutral"
          label={t(showsYear ? 'calendar.previousYear' : 'calendar.previousMonth')}
          onPress={() => movePage(-1)}
        />
        <PillButton
          variant="text"
          icon={ChevronDown}
          testID="calendar-title"
          label={showsYear ? year : formatDate(firstDate, 'monthAndYear')}
          onPress={() => setShowsYear(!showsYear)}
        />
        <IconButton
          icon={ChevronRight}
          tone="neutral"
          label={t(showsYear ? 'calendar.nextYear' : 'calendar.nextMonth')}
          onPress={() => movePage(1)}
        />
      </Row>
      {showsYear ? (
        <PickerGrid
          columnCount={3}
          value={firstDate}
          cells={Array.from({ length: 12 }, (_, index) =>
            addCalendarMonths(`${year}-01-01`, index),
          ).map(date => ({ value: date, text: formatDate(date, 'month') }))}
          onPick={date => {
            setFirstDate(date);
            setShowsYear(false);
          }}
        />
      ) : (
        <>
          <View aria-hidden style={styles.weekdays}>
            {Array.from({ length: WEEK_LENGTH }, (_, index) => (
              <AppText
                key={index}
                variant="caption"
                align="center"
                numberOfLines={1}
                style={styles.weekday}>
                {formatDate(addCalendarDays(firstDate, index - leadingDayCount), 'weekdayOnly')}
              </AppText>
            ))}
          </View>
          <PickerGrid
            columnCount={WEEK_LENGTH}
            leadingColumnCount={leadingDayCount}
            value={value}
            cells={listCalendarDates(
              firstDate,
              addCalendarDays(addCalendarMonths(firstDate, 1), -1),
            ).map((date, index) => ({
              value: date,
              text: String(index + 1),
              label: formatDate(date, 'full'),
              isOutlined: date === today,
              isHighlighted: Boolean(
                highlightedRange &&
                isDateWithin(date, highlightedRange.startDate, highlightedRange.endDate),
              ),
            }))}
            onPick={onPick}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so the arrows do not move between months.
  calendar: { minHeight: sizes.touchTarget * 8 },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
