import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { AppTextInput } from '@/components/atoms/app-text-input';
import { Chip } from '@/components/atoms/chip';
import { IconButton } from '@/components/atoms/icon-button';
import { FieldError } from '@/components/molecules/field-error';
import { FLOATING_SHADOW, GUTTER, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { selectIsAnswering } from '@/store/ask/ask-slice';
import { useAppSelector } from '@/store/hooks';

import type { QuestionInput } from './use-question-input';

interface ComposerProps {
  input: QuestionInput;
  scopeTitle: string | null;
  onClearScope(): void;
}

export function Composer({ input, scopeTitle, onClearScope }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isAnswering = useAppSelector(selectIsAnswering);
  const textInput = useRef<TextInput>(null);

  function sendOrFocus(): void {
    if (input.text.trim() === '') textInput.current?.focus();
    // The keyboard would hide most of the answer.
    else if (input.submitText()) Keyboard.dismiss();
  }

  return (
    <View style={styles.composer}>
      {scopeTitle !== null && (
        <View style={styles.scope}>
          <Chip
            tone="selected"
            icon="document"
            trailingIcon="close"
            label={scopeTitle}
            accessibilityLabel={t('ask.clearScope', { title: scopeTitle })}
            onPress={onClearScope}
          />
        </View>
      )}
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <AppTextInput
          ref={textInput}
          label={t('ask.input')}
          placeholder={t(scopeTitle === null ? 'ask.input' : 'ask.scopedPlaceholder')}
          multiline
          submitBehavior="submit"
          returnKeyType="send"
          value={input.text}
          onChangeText={input.setText}
          onSubmitEditing={sendOrFocus}
          style={styles.input}
        />
        <IconButton
          icon="send"
          background="primary"
          label={t('ask.send')}
          isDisabled={isAnswering}
          onPress={sendOrFocus}
        />
      </View>
      {input.error && <FieldError message={input.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  scope: { flexDirection: 'row' },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    padding: 6,
    paddingLeft: SPACING.lg,
    borderRadius: 28,
    boxShadow: FLOATING_SHADOW,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE, maxHeight: 140, paddingTop: 10, paddingBottom: 10 },
});
