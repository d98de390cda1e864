import { createInput } from '@gluestack-ui/core/input/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { COLORS } from '@/constants/theme';

const InputRoot = createInput({ Root: View, Icon: View, Slot: Pressable, Input: TextInput });

export const inputFrameStyle = tva({
  base: 'min-h-12 flex-row items-center gap-1 rounded-lg border border-outline-400 bg-background-0 px-3',
  variants: {
    isFocused: { true: 'border-primary-600 web:ring-1 web:ring-primary-600' },
    isInvalid: { true: 'border-error-600 web:ring-error-600' },
  },
});

export interface InputProps extends TextInputProps {
  'aria-label': string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  isInvalid,
  leading,
  trailing,
  className,
  ref,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputRoot
      isInvalid={isInvalid}
      className={inputFrameStyle({ isFocused, isInvalid, class: className })}
    >
      {leading}
      <InputRoot.Input
        // The factory types its ref as the props rather than as the instance.
        ref={ref as Ref<TextInputProps>}
        placeholderTextColor={COLORS.typography[400]}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // No line height: iOS would push the text off centre. The web's reset greys an empty input.
        className={`min-w-0 flex-1 py-3 font-normal text-[1rem] text-typography-900 web:!text-typography-900 web:outline-none ${props.multiline ? 'min-h-24' : ''}`}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </InputRoot>
  );
}
