import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '@/components/ui/button';
import { Input, type InputProps } from '@/components/ui/input';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'aria-label' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...input
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        ref={ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'visibility-off' : 'visibility'}
          label={isShown ? 'Hide characters' : 'Show characters'}
          className="-mr-2"
          iconClassName="text-typography-500"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
