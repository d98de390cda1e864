import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from '@/components/ui/date-time-input';
import type { DateTimeInputProps } from '@/components/ui/date-time-input.types';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Range = Pick<DateTimeInputProps, 'min' | 'max'>;

function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  min,
  max,
  ...frame
}: FieldProps<Values, Output> & Range & Pick<DateTimeInputProps, 'mode'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <DateTimeInput
        mode={mode}
        label={frame.label}
        min={min}
        max={max}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}

/** Holds a Day: "2027-01-06". */
export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Range,
) {
  return <PickerField mode="date" {...props} />;
}

/** Holds "HH:mm". */
export function TimeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  return <PickerField mode="time" {...props} />;
}
