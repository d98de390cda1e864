import { formatDayWithYear, formatTime } from '@loyalty/domain/calendar';
import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { useVenueClock } from '@/hooks/useClock';
import { Button } from './button';
import type { DateTimeInputProps } from './date-time-input.types';
import { PickerButton } from './picker-button';

// The picker works on the phone's wall clock. Text goes in and comes out by that same clock, at
// noon or on a day with no clock change, so the phone's zone shifts nothing.
const MODES = {
  date: {
    toDate: (day: string) => new Date(`${day}T12:00`),
    pattern: 'yyyy-MM-dd',
    inWords: formatDayWithYear,
    icon: 'calendar-today',
  },
  time: {
    toDate: (time: string) => new Date(`2020-01-15T${time}`),
    pattern: 'HH:mm',
    inWords: formatTime,
    icon: 'schedule',
  },
} as const;

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  isInvalid,
}: DateTimeInputProps) {
  const { today } = useVenueClock();
  const [isOpen, setIsOpen] = useState(false);
  const { toDate, pattern, inWords, icon } = MODES[mode];
  const nearestDay = min && today < min ? min : max && today > max ? max : today;
  const shown = value || (mode === 'date' ? nearestDay : '18:00');
  // Android shows a dialog with its own buttons; iOS shows wheels in the page.
  const isDialog = Platform.OS === 'android';

  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });
  // Given a new handler, Android's open dialog goes back to `value` and loses what was tapped.
  const pick = useCallback(
    ({ type }: DateTimePickerEvent, picked?: Date) => {
      if (isDialog) setIsOpen(false);
      if (type === 'set' && picked) latestOnChange.current(lightFormat(picked, pattern));
    },
    [isDialog, pattern],
  );

  return (
    <View>
      <PickerButton
        label={label}
        text={value ? inWords(value) : undefined}
        icon={icon}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={isDialog ? 'default' : 'spinner'}
          themeVariant="light"
          accentColor={COLORS.primary[600]}
          value={toDate(shown)}
          minimumDate={min ? new Date(`${min}T00:00`) : undefined}
          maximumDate={max ? new Date(`${max}T23:59`) : undefined}
          onChange={pick}
        />
      )}
      {isOpen && !isDialog && (
        <Button
          label="Done"
          variant="link"
          onPress={() => {
            onChange(shown);
            setIsOpen(false);
          }}
        />
      )}
    </View>
  );
}
