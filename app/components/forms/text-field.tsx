import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { type FieldBinding, FieldFrame } from './field-frame';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output, string | null>, AppTextInputProps {
  hint?: string;
  /** Buttons at the end of the pill. */
  trailing?: ReactNode;
}

/** Sets no `maxLength`, which would cut pasted text short in silence. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      isFocused={isFocused}
    >
      <AppTextInput
        {...inputProps}
        // The form focuses its first invalid field, which scrolls it into view.
        ref={field.ref}
        // iOS keeps a multiline input above the keyboard only if it cannot scroll.
        scrollEnabled={false}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputProps.multiline && styles.multiline}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96 },
});
