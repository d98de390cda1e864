import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chips, type Choice } from '@/components/ui/chips';
import { Switch } from '@/components/ui/switch';
import { FieldError, FieldFrame, type FieldProps } from './FieldFrame';

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values, Output> & { options: readonly Choice<string | number>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Chips label={frame.label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <Switch label={label} hint={hint} value={!!field.value} onChange={field.onChange} />
      {fieldState.error && <FieldError message={fieldState.error.message} />}
    </View>
  );
}
