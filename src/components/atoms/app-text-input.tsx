import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { getMaxFontScale } from './app-text';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type. `TextField` adds a visible label, a surface and an error. */
export function AppTextInput({
  label,
  variant = 'body',
  style,
  ...props
}: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // On iOS a line height pushes the text of a single-line input below its centre.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.textPrimary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.input,
        font,
        { color: colors.textPrimary },
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, minWidth: 0 } });
