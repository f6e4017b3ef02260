import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { AppTextInput } from '@/components/atoms/app-text-input';
import { Card } from '@/components/atoms/card';
import { Icon } from '@/components/atoms/icon';
import { IconButton } from '@/components/atoms/icon-button';
import { FieldError } from '@/components/molecules/field-error';
import { ListRow } from '@/components/molecules/list-row';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useQuestionInput } from '@/screens/ask/use-question-input';
import { QuotaBadge } from '@/screens/quota/quota-badge';
import { selectIsAnswering } from '@/store/ask/ask-slice';
import { useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/subscription/entitlement-slice';

/** The window width that fits the long placeholder, at the default text size. */
const MIN_WIDTH_WITH_LONG_PLACEHOLDER = 310;

export function AskBox(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAIAvailable = useAppSelector((state) => state.settings.aiAvailable);
  const isPremium = useAppSelector(selectIsPremium);
  const isAnswering = useAppSelector(selectIsAnswering);
  const { text, setText, error, submitText } = useQuestionInput(null);
  const input = useRef<TextInput>(null);
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  // With Premium the send button shares the input's line.
  const freeWidth = width - (isPremium ? MIN_TARGET_SIZE : 0);
  const fitsLongPlaceholder = freeWidth >= MIN_WIDTH_WITH_LONG_PLACEHOLDER * fontScale;

  function submitQuestion(): void {
    if (text.trim() === '') return input.current?.focus();
    if (!submitText() && !isAnswering) return;
    Keyboard.dismiss();
    navigation.navigate('Tabs', { screen: 'Ask' });
  }

  if (!isAIAvailable) {
    return (
      <Card style={styles.card}>
        <ListRow
          icon="search"
          title={t('home.searchInstead')}
          subtitle={t('home.askUnavailable')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        />
      </Card>
    );
  }

  const sendButton = (
    <IconButton
      icon="send"
      background="primary"
      label={t('ask.send')}
      onPress={submitQuestion}
      style={styles.send}
    />
  );
  return (
    <View>
      <Card style={styles.card}>
        <View style={styles.line}>
          {!isLargeText && <Icon name="ai" size={20} />}
          <AppTextInput
            ref={input}
            label={t('home.askPlaceholder')}
            placeholder={t(fitsLongPlaceholder ? 'home.askPlaceholder' : 'ask.input')}
            variant="rowTitle"
            returnKeyType="send"
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => text.trim() !== '' && submitQuestion()}
            style={styles.input}
          />
          {isPremium && sendButton}
        </View>
        {!isPremium && (
          <View style={styles.line}>
            <QuotaBadge />
            {sendButton}
          </View>
        )}
      </Card>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE },
  send: { marginRight: -6, marginVertical: 2 },
});
