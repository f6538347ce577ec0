import { clsx } from 'clsx';
import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { usePalette } from '../../theme/usePalette';
import { MAX_FONT_SCALE } from '../common/Text';
import { Field, type FieldProps, getControlClasses } from './Field';

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

/** Makes the return key move to the next text field instead of closing the keyboard. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Shows large, centred digits. */
  isCode?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, error, className, isCode, onBlur, ...inputProps } = props;
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} className={className}>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        returnKeyType={props.multiline ? undefined : 'done'}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          getControlClasses(!!error, isFocused),
          'text-foreground',
          props.multiline ? 'min-h-20' : 'min-h-12',
          isCode ? 'text-center font-semibold text-code tracking-[8px]' : 'font-regular text-input'
        )}
        {...inputProps}
      />
    </Field>
  );
}
