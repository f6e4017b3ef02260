import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { AppTextInput, type AppTextInputProps } from '@/components/atoms/app-text-input';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { FieldError } from './field-error';

interface TextFieldProps extends AppTextInputProps {
  error?: string | null;
  /** Shown after the label. */
  marker?: ReactNode;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  /** Pass `background` inside a sheet or a card, which are `surface` themselves. */
  background?: 'surface' | 'background';
}

export function TextField({
  error,
  marker,
  hint,
  background = 'surface',
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  // The error of a tall field can be out of view.
  const labelColor = error ? 'danger' : 'textSecondary';

  return (
    <View>
      <View style={styles.labels}>
        <AppText aria-hidden variant="overline" color={labelColor}>
          {props.label}
        </AppText>
        {marker}
        {hint && (
          <AppText variant="mono" color={labelColor} style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
      <AppTextInput
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { backgroundColor: colors[background] },
          style,
        ]}
        {...props}
      />
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  hint: { marginLeft: 'auto' },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  multiline: { minHeight: 112 },
});
