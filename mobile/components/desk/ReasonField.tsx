import type { Control, FieldValues, Path } from 'react-hook-form';
import { TextField } from '@/components/shared/fields';

interface ReasonFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  isOptional?: boolean;
}

export function ReasonField<Values extends { note?: string }, Output>({
  control,
  isOptional,
}: ReasonFieldProps<Values, Output>) {
  return (
    <TextField
      control={control}
      name={'note' as Path<Values>}
      label={isOptional ? 'Note (optional)' : 'Reason'}
      hint="Only managers see it."
      multiline
    />
  );
}
