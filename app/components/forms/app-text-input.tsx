import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAppColorScheme, useColors } from '../../theme/theme-context';
import { FONTS } from '../../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For serials and codes: monospace, upper case and never corrected. */
  isCode?: boolean;
}

const CODE_PROPS: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  keyboardType: 'ascii-capable',
};

export function AppTextInput({
  isCode,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useAppColorScheme()}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      {...(isCode && CODE_PROPS)}
      {...inputProps}
      style={[
        styles.input,
        isCode && styles.code,
        { color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 18,
    paddingRight: 12,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { fontFamily: FONTS.mono },
});
