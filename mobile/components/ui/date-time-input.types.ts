import type { Day } from '@loyalty/domain/calendar';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** "2027-01-06" or "18:00"; empty while nothing is chosen. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  min?: Day;
  max?: Day;
  isInvalid?: boolean;
}
