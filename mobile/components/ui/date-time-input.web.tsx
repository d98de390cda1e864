import type { DateTimeInputProps } from './date-time-input.types';
import { inputFrameStyle } from './input';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  isInvalid,
}: DateTimeInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      className={inputFrameStyle({
        isInvalid,
        class:
          'w-full min-w-0 border-solid font-normal text-base text-typography-900 outline-primary-600',
      })}
    />
  );
}
