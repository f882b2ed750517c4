import { parseTimeInput } from '@stopfolio/core/foundation/time/parseTimeInput';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { PickerGrid } from '../PickerGrid';
import { TextField } from '../TextField';

export interface TimeEntryProps {
  onPick: (time: string) => void;
}

/** Picks a typed time as soon as it is complete, and until then offers its readings. */
export function TimeEntry({ onPick }: TimeEntryProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const usesTwelveHourClock = /[ap]\.?\s?m/i.test(formatTime('13:00'));
  const example = t(usesTwelveHourClock ? 'clock.example_twelveHour' : 'clock.example');
  const { times } = parseTimeInput(text, usesTwelveHourClock);
  const isInvalid = times.length === 0 && (isSubmitted || /\d\d.?\d\d/.test(text));

  function handleChange(newText: string): void {
    const input = parseTimeInput(newText, usesTwelveHourClock);
    setText(newText);
    setIsSubmitted(false);
    if (input.isComplete) {
      input.times.forEach(time => onPick(time));
    }
  }

  return (
    <>
      <TextField
        autoFocus
        isCode
        autoCapitalize="none"
        keyboardType={usesTwelveHourClock ? 'numbers-and-punctuation' : 'number-pad'}
        label={t('clock.type')}
        placeholder={example}
        value={text}
        error={isInvalid ? t('clock.invalid', { example }) : undefined}
        onChange={handleChange}
        onSubmitEditing={() => (times[0] && !times[1] ? onPick(times[0]) : setIsSubmitted(true))}
      />
      {times.length > 0 ? (
        <PickerGrid
          columnCount={times.length}
          value={null}
          cells={times.map(value => ({ value, text: formatTime(value), isHighlighted: true }))}
          onPick={onPick}
        />
      ) : null}
    </>
  );
}
