import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { PickerField, type PickedValueProps } from '../PickerField';
import { PickerGrid } from '../PickerGrid';
import { PillButton } from '../PillButton';
import { Row } from '../Row';
import { TimeEntry } from './TimeEntry';

/** The value is `HH:mm`. */
export type TimeFieldProps = PickedValueProps;

const listTwoDigitNumbers = (count: number): string[] =>
  Array.from({ length: count }, (_, index) => String(index).padStart(2, '0'));

export function TimeField(props: TimeFieldProps): ReactNode {
  const { formatTime } = useFormatters();
  return (
    <PickerField
      {...props}
      icon={Clock}
      valueText={props.value && formatTime(props.value)}
      renderPicker={pickTime => <TimePicker value={props.value} onPick={pickTime} />}
    />
  );
}

/** Any time by typing it, or in two taps: the hour, then the minute. */
function TimePicker({
  value,
  onPick,
}: {
  value: string | null;
  onPick: (time: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [pickedHour, setPickedHour] = useState<string | null>(null);
  if (pickedHour === null) {
    return (
      <>
        <TimeEntry onPick={onPick} />
        <AppText color="textSecondary">{t('clock.chooseHour')}</AppText>
        <PickerGrid
          columnCount={4}
          value={value?.slice(0, 2)}
          cells={listTwoDigitNumbers(24).map(hour => ({
            value: hour,
            text: formatTime(`${hour}:00`),
            isHighlighted: true,
          }))}
          onPick={setPickedHour}
        />
      </>
    );
  }
  return (
    <>
      <Row justify="space-between">
        <AppText color="textSecondary">{t('clock.chooseMinute')}</AppText>
        <PillButton
          variant="text"
          icon={ChevronLeft}
          label={formatTime(`${pickedHour}:00`)}
          onPress={() => setPickedHour(null)}
        />
      </Row>
      <PickerGrid
        columnCount={5}
        value={value}
        cells={listTwoDigitNumbers(60).map((minute, index) => ({
          value: `${pickedHour}:${minute}`,
          text: `:${minute}`,
          label: formatTime(`${pickedHour}:${minute}`),
          isHighlighted: index % 5 === 0,
        }))}
        onPick={onPick}
      />
    </>
  );
}
